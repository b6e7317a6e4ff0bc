import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
// The package's root entry throws unless a gradient package is installed.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { CardSection, Heading, Typography } from '../../../components';
import { FONT_FAMILIES } from '../../../constants';
import { usePalette } from '../../../hooks';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 40;
const AXIS_FONT_SIZE = 14;
const MIN_COLUMN_WIDTH_FOR_VALUES = 38;
const MIN_COLUMN_WIDTH_FOR_EVERY_NUMBER = 20;

function Plot({ points, axisLabels, columnWidth, plotWidth }) {
  const palette = usePalette();
  // The axis has a fixed width, so its labels must not grow with the system's text size.
  const axisFontSize = AXIS_FONT_SIZE / useWindowDimensions().fontScale;
  // Spacing is set per point, so that a gas without this value leaves its column empty.
  const data = points.map(({ position, caseIndex }, index) => ({
    value: position * PLOT_HEIGHT,
    spacing: ((points[index + 1]?.caseIndex ?? caseIndex + 0.5) - caseIndex) * columnWidth,
  }));
  return (
    <LineChart
      data={data}
      width={plotWidth}
      height={PLOT_HEIGHT}
      maxValue={PLOT_HEIGHT}
      initialSpacing={(points[0].caseIndex + 0.5) * columnWidth}
      endSpacing={0}
      disableScroll
      noOfSections={axisLabels.length - 1}
      yAxisLabelTexts={axisLabels}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={{ color: palette.muted, fontFamily: FONT_FAMILIES.regular, fontSize: axisFontSize }}
      yAxisThickness={0}
      xAxisColor={palette.controlOutline}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={palette.outline}
      color={palette.accent}
      dataPointsColor={palette.accent}
      dataPointsRadius={4.5}
    />
  );
}

function PointLabel({ point, columnWidth }) {
  const isNumberShown = columnWidth >= MIN_COLUMN_WIDTH_FOR_EVERY_NUMBER || point.caseIndex % 2 === 0;
  return (
    <Typography variant="small" tone="muted" allowFontScaling={false} style={styles.pointLabel}>
      {columnWidth >= MIN_COLUMN_WIDTH_FOR_VALUES && (
        <Typography variant="tag">{`${point.text}\n`}</Typography>
      )}
      {isNumberShown && point.caseIndex + 1}
    </Typography>
  );
}

/** One column per gas. The whole column of a point is its touch target. */
export function TrendChart({ chart, width, caseCount, onSelect }) {
  const { t } = useTranslation();
  const { key, name, unit, points } = chart;
  const plotWidth = width - AXIS_WIDTH;
  const columnWidth = plotWidth / caseCount;

  return (
    <CardSection testID={`chart-${key}`}>
      <Heading level={3} variant="strong">
        {unit ? `${name} (${unit})` : name}
      </Heading>
      {points.length === 0 && <Typography tone="muted">{t('series.noPoints')}</Typography>}
      {points.length > 0 && plotWidth > 0 && (
        <View style={styles.chart}>
          <View aria-hidden>
            <Plot
              points={points}
              columnWidth={columnWidth}
              plotWidth={plotWidth}
              axisLabels={chart.axisLabels}
            />
          </View>
          {points.map((point) => (
            <Pressable
              key={point.caseIndex}
              role="button"
              aria-label={t('series.point', {
                number: point.caseIndex + 1,
                name,
                value: `${point.text} ${unit}`.trim(),
              })}
              style={({ pressed }) => [
                styles.column,
                { left: AXIS_WIDTH + point.caseIndex * columnWidth, width: columnWidth },
                pressed && styles.pressed,
              ]}
              onPress={() => onSelect(point.caseIndex)}
            >
              <PointLabel point={point} columnWidth={columnWidth} />
            </Pressable>
          ))}
        </View>
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + 58, overflow: 'hidden' },
  column: { position: 'absolute', top: 0, bottom: 0, paddingTop: PLOT_HEIGHT + 16, alignItems: 'center' },
  pointLabel: { width: MIN_COLUMN_WIDTH_FOR_VALUES, textAlign: 'center', pointerEvents: 'none' },
  pressed: { opacity: 0.55 },
});
