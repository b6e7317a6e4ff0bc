import { StyleSheet, TextInput } from 'react-native';
import { CONTROL_RADIUS, FONT_FAMILIES } from '../constants';
import { usePalette } from '../hooks';
import { Typography } from './Typography';

export function Input({ hasError = false, isNumeric = false, style, ...inputProps }) {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: palette.inset,
    borderColor: hasError ? palette.danger : palette.controlOutline,
  };
  return (
    <TextInput
      aria-invalid={hasError}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      inputMode={isNumeric ? 'decimal' : 'text'}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      style={[styles.input, isNumeric && styles.numeric, colours, style]}
      {...inputProps}
    />
  );
}

export function FieldError({ message }) {
  return (
    <Typography role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Typography>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
  },
  numeric: { flexGrow: 1, width: 90, fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
});
