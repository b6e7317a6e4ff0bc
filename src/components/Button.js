import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../constants';
import { usePalette } from '../hooks';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'accentFill', outline: 'accentFill', tone: 'onFill' },
  danger: { fill: 'dangerFill', outline: 'dangerFill', tone: 'onFill' },
  secondary: { fill: 'surface', outline: 'controlOutline', tone: 'text', iconTone: 'accent' },
  link: { tone: 'accent' },
};

/** With `grows`, the button takes its share of the spare width in a Row. */
export function Button({ label, icon, variant = 'secondary', grows = false, ...touchableProps }) {
  const palette = usePalette();
  const { fill, outline, tone, iconTone = tone } = VARIANTS[variant];
  const surfaceStyle = fill
    ? [styles.filled, { backgroundColor: palette[fill], borderColor: palette[outline] }]
    : styles.link;
  return (
    <Touchable style={[styles.button, surfaceStyle, grows && styles.grow]} {...touchableProps}>
      {icon && <Icon name={icon} tone={iconTone} />}
      <Typography variant="strong" tone={tone} style={fill && styles.centredLabel}>
        {label}
      </Typography>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone = 'text', ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...touchableProps}>
      <Icon name={icon} tone={tone} size={23} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  filled: {
    minHeight: 48,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  link: { alignSelf: 'flex-start' },
  grow: { flexGrow: 1 },
  centredLabel: { textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
