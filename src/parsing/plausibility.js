import { checkConsistency } from '../analysis/consistency';
import { GAS_UNITS } from '../gas';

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

/**
 * Returns true if `bicarbonate` is what Henderson–Hasselbalch gives for `pH` and `pco2` (`{ value, unit }`).
 */
export function isActualBicarbonate(bicarbonate, pH, pco2) {
  return (pco2.unit ? [pco2.unit] : GAS_UNITS).some((unit) => {
    const { calculatedHco3 } = checkConsistency([
      { analyte: 'pH', value: pH, unit: '' },
      { analyte: 'pCO2', value: pco2.value, unit },
    ]);
    return Math.abs(bicarbonate - calculatedHco3) <= BICARBONATE_TOLERANCE;
  });
}
