import { roundToTenth } from '../gas';
import { LIMITS } from './limits';
import {
  getProcess,
  isMetabolic,
  METABOLIC_ACIDOSIS,
  METABOLIC_ALKALOSIS,
  RESPIRATORY_ACIDOSIS,
  RESPIRATORY_ALKALOSIS,
} from './processes';
import { classifyLevel } from './values';

const RULES = {
  [METABOLIC_ACIDOSIS]: { limitId: 'metabolicAcidosis', margin: LIMITS.secondProcessMargin.pCO2InAcidosis },
  [METABOLIC_ALKALOSIS]: {
    limitId: 'metabolicAlkalosis',
    margin: LIMITS.secondProcessMargin.pCO2InAlkalosis,
  },
  [RESPIRATORY_ACIDOSIS]: { limitId: 'respiratoryAcidosis', margin: LIMITS.secondProcessMargin.HCO3 },
  [RESPIRATORY_ALKALOSIS]: { limitId: 'respiratoryAlkalosis', margin: LIMITS.secondProcessMargin.HCO3 },
};

const HCO3_TOLERANCE = LIMITS.respiratoryTolerance.HCO3;

function computeExpectedHco3(pCO2, slope, perMmHg) {
  return roundToTenth(LIMITS.baseline.HCO3 + (slope * (pCO2 - LIMITS.baseline.pCO2)) / perMmHg);
}

/** Returns the range `{ analyte, min, max }` that compensation for `process` should reach, with its midpoints. */
export function computeExpectedRange(process, { pCO2, HCO3 }) {
  const rule = LIMITS[RULES[process].limitId];
  if (isMetabolic(process)) {
    const centre = roundToTenth(rule.slope * HCO3 + rule.intercept);
    return {
      analyte: 'pCO2',
      centre,
      min: roundToTenth(centre - rule.tolerance),
      max: roundToTenth(centre + rule.tolerance),
    };
  }
  const acute = computeExpectedHco3(pCO2, rule.acute, rule.perMmHg);
  const chronic = computeExpectedHco3(pCO2, rule.chronic, rule.perMmHg);
  return {
    analyte: 'HCO3',
    acute,
    chronic,
    min: roundToTenth(Math.min(acute, chronic) - HCO3_TOLERANCE),
    max: roundToTenth(Math.max(acute, chronic) + HCO3_TOLERANCE),
  };
}

function classifyTimeCourse(HCO3, expected) {
  const isWithinTolerance = (target) => roundToTenth(Math.abs(HCO3 - target)) <= HCO3_TOLERANCE;
  if (isWithinTolerance(expected.acute)) return isWithinTolerance(expected.chronic) ? 'either' : 'acute';
  return isWithinTolerance(expected.chronic) ? 'chronic' : 'between';
}

function isWithinRetentionLimit({ pCO2, HCO3 }) {
  const { chronic, perMmHg } = LIMITS.longStandingRetention;
  return HCO3 <= computeExpectedHco3(pCO2, chronic, perMmHg);
}

/** Compares the measured response with the range expected for `process`. `distance` is 0 inside the range. */
export function testResponse(process, values) {
  const expected = computeExpectedRange(process, values);
  const measured = values[expected.analyte];
  const distance = roundToTenth(Math.max(expected.min - measured, measured - expected.max, 0));
  const level = distance === 0 ? 'normal' : classifyLevel(measured, expected);
  return {
    process,
    ...RULES[process],
    expected,
    measured,
    distance,
    level,
    secondProcess: getProcess(expected.analyte, level),
    timeCourse: !isMetabolic(process) && level === 'normal' ? classifyTimeCourse(measured, expected) : null,
    fitsLongStandingRetention:
      process === RESPIRATORY_ACIDOSIS && level === 'high' && isWithinRetentionLimit(values),
  };
}
