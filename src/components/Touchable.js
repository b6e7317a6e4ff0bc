import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../constants';

/** The base of every control: a thumb-sized target that dims while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
