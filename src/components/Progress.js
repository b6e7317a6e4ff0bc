import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export function Progress({ label, fraction }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <Column>
      <Row>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <Typography variant="strong">{label}</Typography>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.outline }]}
      >
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.accentFill }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
