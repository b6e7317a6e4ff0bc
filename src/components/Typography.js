import { StyleSheet, Text } from 'react-native';
import { TYPE_SCALE } from '../constants';
import { usePalette } from '../hooks';

/** Text in a `variant` of the type scale. `tone` is a palette colour. */
export function Typography({ variant = 'body', tone = 'text', style, ...textProps }) {
  const palette = usePalette();
  return <Text style={[styles.base, styles[variant], { color: palette[tone] }, style]} {...textProps} />;
}

export function Heading({ level = 2, variant = 'heading', ...typographyProps }) {
  return <Typography role="heading" aria-level={level} variant={variant} {...typographyProps} />;
}

const styles = StyleSheet.create({ base: { flexShrink: 1 }, ...TYPE_SCALE });
