import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks';
import { Row } from './Layout';

/** Joins `renderStep(step, index)` of each step with a line. */
export function StepTrack({ steps, renderStep, ...viewProps }) {
  const palette = usePalette();
  return (
    <Row gap={0} style={styles.row} {...viewProps}>
      {steps.map((step, index) => (
        <Fragment key={step.key}>
          {index > 0 && <View style={[styles.line, { backgroundColor: palette.controlOutline }]} />}
          {renderStep(step, index)}
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: 24 },
  line: { flex: 1, height: 1.5 },
});
