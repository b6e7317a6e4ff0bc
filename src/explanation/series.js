import { interpret } from '../analysis';
import { formatAnalyteValue, getCaseTime, getDisplayUnit, removeFloatError } from '../gas';
import { formatDateTime, getI18n } from '../i18n';
import { describeHeadline } from './headline';
import { convertToDisplayUnit } from './quantities';

const CHARTED_QUANTITIES = ['pH', 'pCO2', 'HCO3', 'anionGap', 'lactate'];
const AXIS_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const MAX_AXIS_STEP_COUNT = 4;

function readQuantity(quantity, interpretation, preferences) {
  if (quantity === 'anionGap') return interpretation.anionGap;
  const measurement = interpretation.measurements.find(({ analyte }) => analyte === quantity);
  return measurement ? convertToDisplayUnit(measurement, preferences).value : null;
}

/** Returns evenly spaced round numbers that enclose `values`. */
function listAxisTicks(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const step = AXIS_STEPS.find((candidate) => (max - min) / candidate <= MAX_AXIS_STEP_COUNT);
  const firstIndex = Math.ceil(removeFloatError(min / step)) - 1;
  const lastIndex = Math.floor(removeFloatError(max / step)) + 1;
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
  return min >= 0 ? ticks.filter((tick) => tick >= 0) : ticks;
}

function createChart(quantity, interpretations, preferences) {
  const { t } = getI18n(preferences.language);
  const formatValue = (value) => formatAnalyteValue(quantity, value, preferences.language);
  const chart = {
    key: quantity,
    name: quantity === 'anionGap' ? t('series.measuredGap') : t(`analytes.symbol.${quantity}`),
    unit: getDisplayUnit(quantity === 'anionGap' ? 'Na' : quantity, preferences),
  };
  const points = interpretations
    .map((interpretation, caseIndex) => ({
      caseIndex,
      value: readQuantity(quantity, interpretation, preferences),
    }))
    .filter((point) => point.value !== null);
  if (points.length === 0) return { ...chart, points, axisLabels: [] };

  const ticks = listAxisTicks(points.map((point) => point.value));
  return {
    ...chart,
    axisLabels: ticks.map(formatValue),
    points: points.map(({ caseIndex, value }) => ({
      caseIndex,
      text: formatValue(value),
      position: (value - ticks[0]) / (ticks.at(-1) - ticks[0]),
    })),
  };
}

/** Returns the `charts` of `cases`, given in time order, and the `timeline` of headline changes. An absent value is no point. */
export function describeSeries(cases, preferences) {
  const interpretations = cases.map((gasCase) => interpret(gasCase.values));
  const headlines = interpretations.map((interpretation, caseIndex) => ({
    caseIndex,
    headline: describeHeadline(interpretation, preferences.language).title,
    timeText: formatDateTime(getCaseTime(cases[caseIndex]), preferences.language),
  }));
  return {
    charts: CHARTED_QUANTITIES.map((quantity) => createChart(quantity, interpretations, preferences)),
    timeline: headlines.filter((entry, index) => entry.headline !== headlines[index - 1]?.headline),
  };
}
