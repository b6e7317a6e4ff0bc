import { StyleSheet, View } from 'react-native';

export function Column({ gap = 10, fills = false, style, ...viewProps }) {
  return <View style={[{ gap }, fills && styles.fill, style]} {...viewProps} />;
}

export function Row({ gap = 10, wraps = false, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, wraps && styles.wrap, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
