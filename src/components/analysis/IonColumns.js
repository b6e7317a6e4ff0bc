import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { Figure } from './Figure';

const COLUMN_HEIGHT = 150;
const SEGMENT_TONES = { Na: 'muted', Cl: 'controlOutline', HCO3: 'info', gap: 'accent' };

export function IonColumns({ columns, description }) {
  const palette = usePalette();
  const getColours = (key) => ({
    backgroundColor: palette[SEGMENT_TONES[key]],
    borderColor: palette.surface,
  });
  return (
    <Figure description={description}>
      <Row wraps gap={16}>
        {columns.map(({ title, segments }) => (
          <Column key={title} gap={4}>
            <Typography variant="tag">{title}</Typography>
            <Row gap={8} style={styles.columnWithLegend}>
              <View style={styles.column}>
                {segments.map(({ key, fraction }) => (
                  <View
                    key={key}
                    style={[styles.segment, getColours(key), { height: fraction * COLUMN_HEIGHT }]}
                  />
                ))}
              </View>
              <Column gap={2}>
                {segments.map(({ key, label }) => (
                  <Row key={key} gap={5}>
                    <View style={[styles.swatch, getColours(key)]} />
                    <Typography variant="small">{label}</Typography>
                  </Row>
                ))}
              </Column>
            </Row>
          </Column>
        ))}
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  columnWithLegend: { alignItems: 'flex-start' },
  column: { width: 44, height: COLUMN_HEIGHT, justifyContent: 'flex-end' },
  segment: { borderTopWidth: 1 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
