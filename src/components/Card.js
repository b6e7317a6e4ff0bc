import { StyleSheet } from 'react-native';
import { CARD_RADIUS } from '../constants';
import { usePalette } from '../hooks';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Heading } from './Typography';

export function Card({ title, icon, isMuted = false, style, children, ...viewProps }) {
  const palette = usePalette();
  const colours = isMuted
    ? { borderColor: palette.controlOutline }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <Column gap={12} style={[styles.card, isMuted && styles.muted, colours, style]} {...viewProps}>
      {title && (
        <Row>
          <Icon name={icon} size={22} tone={isMuted ? 'muted' : 'accent'} />
          <Heading tone={isMuted ? 'muted' : 'text'}>{title}</Heading>
        </Row>
      )}
      {children}
    </Column>
  );
}

/** A part of a card, set off by a rule above it. */
export function CardSection(viewProps) {
  return <Column gap={8} style={[styles.section, { borderColor: usePalette().outline }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, borderWidth: 1.5, borderRadius: CARD_RADIUS },
  section: { paddingTop: 10, borderTopWidth: 1 },
  muted: { borderStyle: 'dashed' },
});
