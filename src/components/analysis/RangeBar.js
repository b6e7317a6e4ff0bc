import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks';
import { Row } from '../Layout';
import { Typography } from '../Typography';
import { Figure } from './Figure';

const toPercent = (fraction) => `${fraction * 100}%`;

/** Places `children` near `position` without letting them leave the bar's width. */
function Anchored({ position, children }) {
  return (
    <Row gap={0}>
      <View style={{ flexGrow: position * 100 }} />
      {children}
      <View style={{ flexGrow: (1 - position) * 100 }} />
    </Row>
  );
}

export function RangeBar({ valuePosition, rangeStart, rangeEnd, valueLabel, rangeLabel, description }) {
  const palette = usePalette();
  const rangeStyle = {
    left: toPercent(rangeStart),
    width: toPercent(rangeEnd - rangeStart),
    backgroundColor: palette.success,
  };
  const markerStyle = {
    left: toPercent(valuePosition),
    backgroundColor: palette.text,
    borderColor: palette.surface,
  };
  return (
    <Figure description={description} gap={6}>
      <Anchored position={valuePosition}>
        <Typography variant="tag">{valueLabel}</Typography>
      </Anchored>
      <View style={[styles.track, { backgroundColor: palette.outline }]}>
        <View style={[styles.range, rangeStyle]} />
        <View style={[styles.marker, markerStyle]} />
      </View>
      <Anchored position={(rangeStart + rangeEnd) / 2}>
        <Typography variant="small" tone="success">
          {rangeLabel}
        </Typography>
      </Anchored>
    </Figure>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, justifyContent: 'center' },
  range: { position: 'absolute', height: '100%' },
  marker: { position: 'absolute', width: 6, height: 22, marginLeft: -3, borderWidth: 1, borderRadius: 3 },
});
