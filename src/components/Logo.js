import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../hooks';

export function Logo({ size }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={palette.accentFill} />
      <Path
        d="M25 70H42V54H58V38H75"
        fill="none"
        stroke={palette.onFill}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M36 22C40 28 44 32 44 36.5A8 8 0 0 1 28 36.5C28 32 32 28 36 22Z" fill={palette.onFill} />
    </Svg>
  );
}

export function HeaderLogo() {
  return (
    <View style={styles.headerLogo}>
      <Logo size={36} />
    </View>
  );
}

const styles = StyleSheet.create({ headerLogo: { paddingHorizontal: 8 } });
