import { ANALYTES, convertToCanonical, roundToTenth } from '../gas';

// Their unit conversions give long decimals; verdicts use the rounded number that is displayed.
const ROUNDED_ANALYTES = ['pCO2', 'pO2', 'lactate', 'glucose'];

/** Returns the number that calculations use for `measurement`. */
export function getWorkingValue(measurement) {
  const value = convertToCanonical(measurement);
  return ROUNDED_ANALYTES.includes(measurement.analyte) ? roundToTenth(value) : value;
}

/** Returns the working value of every analyte, with null for an absent one. */
export function getWorkingValues(measurements) {
  const values = Object.fromEntries(ANALYTES.map((analyte) => [analyte, null]));
  for (const measurement of measurements) values[measurement.analyte] = getWorkingValue(measurement);
  return values;
}

/** Returns 'low', 'normal' or 'high' against an inclusive range, or null when `value` is null. */
export function classifyLevel(value, { min, max }) {
  if (value === null) return null;
  if (value < min) return 'low';
  return value > max ? 'high' : 'normal';
}
