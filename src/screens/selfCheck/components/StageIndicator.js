import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberCircle, Row } from '../../../components';
import { usePalette } from '../../../hooks';

export function StageIndicator({ stepNumbers, currentIndex }) {
  const palette = usePalette();
  return (
    <Row aria-hidden gap={0} style={styles.row}>
      {stepNumbers.map((number, index) => (
        <Fragment key={number}>
          {index > 0 && (
            <View
              style={[
                styles.line,
                { backgroundColor: index <= currentIndex ? palette.accentFill : palette.controlOutline },
              ]}
            />
          )}
          <NumberCircle number={number} isFilled={index <= currentIndex} />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: 24 },
  line: { flex: 1, height: 2 },
});
