import {
  computeExpectedRange,
  getDrivingAnalyte,
  LIMITS,
  METABOLIC_ACIDOSIS,
  METABOLIC_ALKALOSIS,
  PROCESSES,
  RESPIRATORY_ACIDOSIS,
  RESPIRATORY_ALKALOSIS,
} from '../../analysis';
import { convertToCanonical } from '../../gas';
import { capitaliseFirst } from '../wording';

const BAND_LETTERS = ['A', 'B', 'C', 'D'];
const BAND_START = { pCO2: 10, HCO3: 2 };
const TICK_COUNT = 20;

// The smallest scale that holds the gas is used. The last one covers the hard limits and the bands that reach them.
const SCALES = [
  { pCO2: 80, HCO3: 45, tickStep: { mmHg: 20, kPa: 2, HCO3: 10 } },
  { pCO2: 120, HCO3: 62, tickStep: { mmHg: 20, kPa: 4, HCO3: 10 } },
  { pCO2: 205, HCO3: 85, tickStep: { mmHg: 50, kPa: 5, HCO3: 20 } },
];

function toPoint({ pCO2, HCO3 }, scale) {
  return { x: pCO2 / scale.pCO2, y: HCO3 / scale.HCO3 };
}

function getBandSpan(process, scale) {
  return {
    [METABOLIC_ACIDOSIS]: [BAND_START.HCO3, LIMITS.baseline.HCO3],
    [METABOLIC_ALKALOSIS]: [LIMITS.baseline.HCO3, scale.HCO3],
    [RESPIRATORY_ACIDOSIS]: [LIMITS.baseline.pCO2, scale.pCO2],
    [RESPIRATORY_ALKALOSIS]: [BAND_START.pCO2, LIMITS.baseline.pCO2],
  }[process];
}

/** Returns the two ends of the expected range when the analyte that drives `process` equals `driverValue`. */
function computeBandEdge(process, driverValue, scale) {
  const driver = { [getDrivingAnalyte(process)]: driverValue };
  const { analyte, min, max } = computeExpectedRange(process, driver);
  return [min, max].map((limit) => toPoint({ ...driver, [analyte]: limit }, scale));
}

function computeBandCorners(process, scale) {
  const [start, end] = getBandSpan(process, scale);
  return [...computeBandEdge(process, start, scale), ...computeBandEdge(process, end, scale).reverse()];
}

function computeCentre(points) {
  const average = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: average('x'), y: average('y') };
}

function listTicks(step, toPosition) {
  return Array.from({ length: TICK_COUNT }, (_, index) => ({
    label: String(index * step),
    position: toPosition(index * step),
  })).filter((tick) => tick.position <= 1);
}

/** Returns the pCO2–HCO3 map. Coordinates are fractions of the plot, with y measured from the bottom. */
export function createAcidBaseMap(values, test, { t, preferences, ionUnit }) {
  const { gasUnit } = preferences;
  const scale = SCALES.find(({ pCO2, HCO3 }) => values.pCO2 < pCO2 && values.HCO3 < HCO3);
  const bands = PROCESSES.map((process, index) => {
    const corners = computeBandCorners(process, scale);
    return {
      letter: BAND_LETTERS[index],
      name: capitaliseFirst(t(`findings.process.${process}`)),
      isLead: process === test.process,
      corners,
      centre: computeCentre(corners),
    };
  });
  return {
    bands,
    point: toPoint(values, scale),
    normalArea: {
      from: toPoint({ pCO2: LIMITS.pCO2.min, HCO3: LIMITS.HCO3.min }, scale),
      to: toPoint({ pCO2: LIMITS.pCO2.max, HCO3: LIMITS.HCO3.max }, scale),
    },
    xTitle: `${t('analytes.symbol.pCO2')} (${gasUnit})`,
    yTitle: `${t('analytes.symbol.HCO3')} (${ionUnit})`,
    xTicks: listTicks(
      scale.tickStep[gasUnit],
      (value) => convertToCanonical({ analyte: 'pCO2', value, unit: gasUnit }) / scale.pCO2,
    ),
    yTicks: listTicks(scale.tickStep.HCO3, (value) => value / scale.HCO3),
    description: t(test.level === 'normal' ? 'compensation.map.inside' : 'compensation.map.outside', {
      process: t(`findings.process.${test.process}`),
    }),
  };
}
