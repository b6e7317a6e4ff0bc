import { computeHco3 } from '../analysis/consistency';
import { convertToCanonical, GAS_UNITS, isWithinHardLimits } from '../gas';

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
  return (pco2.unit ? [pco2.unit] : GAS_UNITS)
    .map((unit) => ({ analyte: 'pCO2', value: pco2.value, unit }))
    .filter(isWithinHardLimits)
    .map((measurement) => computeHco3(pH, convertToCanonical(measurement)));
}

/** Returns true if `bicarbonate` is what `pH` and `pco2` (`{ value, unit }`) give. */
export function isActualBicarbonate(bicarbonate, pH, pco2) {
  return estimateBicarbonates(pH, pco2).some(
    (estimate) => Math.abs(bicarbonate - estimate) <= BICARBONATE_TOLERANCE,
  );
}
