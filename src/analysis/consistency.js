import { GAS_UNITS, isWithinHardLimits, roundToTenth } from '../gas';
import { LIMITS } from './limits';
import { getWorkingValue, getWorkingValues } from './values';

/** Returns the unrounded Henderson–Hasselbalch HCO3 for `pH` and `pCO2` in mmHg. */
export function computeHco3(pH, pCO2) {
  const { solubility, pK } = LIMITS.hendersonHasselbalch;
  return solubility * pCO2 * 10 ** (pH - pK);
}

function compareWithEquation({ pH, pCO2, HCO3 }) {
  const calculatedHco3 = roundToTenth(computeHco3(pH, pCO2));
  const difference = HCO3 === null ? null : roundToTenth(Math.abs(HCO3 - calculatedHco3));
  return {
    calculatedHco3,
    difference,
    isMismatch: difference !== null && difference > LIMITS.consistency.HCO3,
  };
}

function findAgreeingUnit(pco2Measurement, values) {
  const otherUnit = GAS_UNITS.find((unit) => unit !== pco2Measurement.unit);
  const reinterpreted = { ...pco2Measurement, unit: otherUnit };
  if (!isWithinHardLimits(reinterpreted)) return null;
  return compareWithEquation({ ...values, pCO2: getWorkingValue(reinterpreted) }).isMismatch
    ? null
    : otherUnit;
}

/**
 * Compares HCO3 with the Henderson–Hasselbalch value. Returns null without pH and pCO2.
 * `agreeingUnit` is the other gas unit when reading pCO2 in it would remove a mismatch.
 */
export function checkConsistency(measurements) {
  const values = getWorkingValues(measurements);
  if (values.pH === null || values.pCO2 === null) return null;
  const comparison = compareWithEquation(values);
  const pco2Measurement = measurements.find((measurement) => measurement.analyte === 'pCO2');
  return {
    ...comparison,
    agreeingUnit: comparison.isMismatch ? findAgreeingUnit(pco2Measurement, values) : null,
  };
}
