// Wide enough for the difference between blood and extracellular base excess.
const TOLERANCE_MMOL_PER_L = 5;

/**
 * Returns true if `baseExcess` agrees with the extracellular base excess that `pH` and `bicarbonate` give by the
 * Van Slyke equation. The estimate only rejects a number; it never becomes a value.
 */
export function isPlausibleBaseExcess(baseExcess, pH, bicarbonate) {
  const estimate = bicarbonate - 24.8 + 16.2 * (pH - 7.4);
  return Math.abs(baseExcess - estimate) <= TOLERANCE_MMOL_PER_L;
}
