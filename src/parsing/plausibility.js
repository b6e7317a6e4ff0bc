import { LIMITS } from '../analysis/limits';
import { GAS_UNITS, MMHG_PER_KPA, isWithinHardLimits } from '../gas';

// Wide enough for the difference between blood and extracellular base excess.
const BASE_EXCESS_TOLERANCE = 5;
// Wide enough for rounded inputs.
const BICARBONATE_TOLERANCE = 1.5;

/**
 * Returns true if `baseExcess` agrees with the extracellular base excess that `pH` and `bicarbonate` give by
 * the Van Slyke equation. The estimate only rejects a number; it never becomes a value.
 */
export function isPlausibleBaseExcess(baseExcess, pH, bicarbonate) {
  const estimate = bicarbonate - 24.8 + 16.2 * (pH - 7.4);
  return Math.abs(baseExcess - estimate) <= BASE_EXCESS_TOLERANCE;
}

/** Returns the Henderson–Hasselbalch bicarbonate for each unit that `pco2` (`{ value, unit }`) can be in. */
export function estimateBicarbonates(pH, pco2) {
  const { solubility, pK } = LIMITS.hendersonHasselbalch;
  return (pco2.unit ? [pco2.unit] : GAS_UNITS)
    .filter((unit) => isWithinHardLimits({ analyte: 'pCO2', value: pco2.value, unit }))
    .map((unit) => solubility * pco2.value * (unit === 'kPa' ? MMHG_PER_KPA : 1) * 10 ** (pH - pK));
}

/** Returns true if `bicarbonate` is what `pH` and `pco2` (`{ value, unit }`) give. */
export function isActualBicarbonate(bicarbonate, pH, pco2) {
  return estimateBicarbonates(pH, pco2).some(
    (estimate) => Math.abs(bicarbonate - estimate) <= BICARBONATE_TOLERANCE,
  );
}
