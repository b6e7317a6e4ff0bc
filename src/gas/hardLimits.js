import { removeFloatError } from './rounding';
import { convertFromCanonical, convertToCanonical } from './units';

// Inclusive, in canonical units.
const HARD_LIMITS = {
  pH: { min: 6.5, max: 8 },
  pCO2: { min: 5, max: 200 },
  pO2: { min: 5, max: 800 },
  HCO3: { min: 1, max: 60 },
  BE: { min: -50, max: 50 },
  Na: { min: 100, max: 200 },
  K: { min: 1, max: 15 },
  Cl: { min: 60, max: 150 },
  albumin: { min: 5, max: 70 },
  lactate: { min: 0, max: 40 },
  glucose: { min: 0, max: 150 },
};

export function isWithinHardLimits(measurement) {
  const { min, max } = HARD_LIMITS[measurement.analyte];
  const canonicalValue = convertToCanonical(measurement);
  return canonicalValue >= min && canonicalValue <= max;
}

/** Returns `{ min, max }` in `unit`, rounded inward to 0.1 so that both ends are accepted values. */
export function getHardLimits(analyte, unit) {
  const convertToTenths = (limit) => removeFloatError(convertFromCanonical(analyte, limit, unit) * 10);
  const { min, max } = HARD_LIMITS[analyte];
  return { min: Math.ceil(convertToTenths(min)) / 10, max: Math.floor(convertToTenths(max)) / 10 };
}
