const SIGNIFICANT_DECIMALS = 9;

/** Removes binary floating-point error: 0.1 + 0.2 becomes 0.3. Never returns -0. */
export function removeFloatError(value) {
  return Number(value.toFixed(SIGNIFICANT_DECIMALS)) + 0;
}

/** Rounds `value` to `decimals` decimal places, with halves rounded away from zero. */
export function roundToDecimals(value, decimals) {
  const scale = 10 ** decimals;
  const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
  return removeFloatError(Math.sign(value) * magnitude);
}

export function roundToTenth(value) {
  return roundToDecimals(value, 1);
}
