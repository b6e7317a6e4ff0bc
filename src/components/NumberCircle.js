import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks';
import { Typography } from './Typography';

export function NumberCircle({ number, isFilled = true }) {
  const palette = usePalette();
  const colours = isFilled
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { backgroundColor: palette.surface, borderColor: palette.controlOutline };
  return (
    <View style={[styles.circle, colours]}>
      <Typography variant="strong" tone={isFilled ? 'onFill' : 'muted'} maxFontSizeMultiplier={1.2}>
        {number}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: 999,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
