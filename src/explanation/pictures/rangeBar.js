import { classifyLevel, LIMITS } from '../../analysis';

const SCALE_PADDING = 0.08;

/**
 * Places `value` against `range` on a linear scale. The three positions are fractions of the bar's width.
 * `rangeName` is 'reference', 'expected' or 'highGapAlone'.
 */
export function createRangeBar({ name, value, valueText, level, range, rangeName, rangeText }, { t }) {
  const rangeWidth = range.max - range.min;
  const scaleMin = Math.min(value, range.min === 0 ? 0 : range.min - rangeWidth);
  const scaleMax = Math.max(value, range.max + rangeWidth);
  const toPosition = (number) =>
    SCALE_PADDING + ((number - scaleMin) / (scaleMax - scaleMin)) * (1 - 2 * SCALE_PADDING);
  const rangeLabel = t(`analysis.bar.${rangeName}`, { range: rangeText });
  const valueLabel = `${name} ${valueText}`;
  return {
    valuePosition: toPosition(value),
    rangeStart: toPosition(range.min),
    rangeEnd: toPosition(range.max),
    valueLabel,
    rangeLabel,
    description: t(`analysis.bar.description.${level}`, { valueLabel, rangeLabel }),
  };
}

export function createReferenceBar(analyte, value, context) {
  return createRangeBar(
    {
      name: context.t(`analytes.symbol.${analyte}`),
      value,
      valueText: context.entered[analyte].text,
      level: classifyLevel(value, LIMITS[analyte]),
      range: LIMITS[analyte],
      rangeName: 'reference',
      rangeText: context.limits[analyte].range,
    },
    context,
  );
}
