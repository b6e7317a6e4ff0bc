import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../constants';
import { usePalette } from '../hooks';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. `children` are shown below it, at full width. */
export function Notice({ tone = 'info', title, text, children, ...viewProps }) {
  const palette = usePalette();
  return (
    <Column style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]} {...viewProps}>
      <Row gap={8} style={styles.message}>
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <Column gap={2} fills>
          {title && (
            <Typography variant="strong" tone={tone}>
              {title}
            </Typography>
          )}
          {text && <Typography>{text}</Typography>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: CONTROL_RADIUS },
  message: { alignItems: 'flex-start' },
});
