import { removeFloatError } from './rounding';

export const GAS_UNITS = ['kPa', 'mmHg'];
export const CHEM_UNITS = ['mmol/L', 'mg/dL'];

export const MMHG_PER_KPA = 7.5006;

// canonical value = alternative value × multiplier ÷ divisor
const PRESSURE = { canonical: 'mmHg', alternative: 'kPa', multiplier: MMHG_PER_KPA, divisor: 1 };
const MONOVALENT_ION = { canonical: 'mmol/L', alternative: 'mEq/L', multiplier: 1, divisor: 1 };

const UNIT_DEFINITIONS = {
  pH: { canonical: '' },
  pCO2: PRESSURE,
  pO2: PRESSURE,
  HCO3: MONOVALENT_ION,
  BE: MONOVALENT_ION,
  Na: MONOVALENT_ION,
  K: MONOVALENT_ION,
  Cl: MONOVALENT_ION,
  albumin: { canonical: 'g/L', alternative: 'g/dL', multiplier: 10, divisor: 1 },
  lactate: { canonical: 'mmol/L', alternative: 'mg/dL', multiplier: 1, divisor: 9.008 },
  glucose: { canonical: 'mmol/L', alternative: 'mg/dL', multiplier: 1, divisor: 18.016 },
};

/** Returns the unit that calculations use for `analyte`. pH has the unit ''. */
export function getCanonicalUnit(analyte) {
  return UNIT_DEFINITIONS[analyte].canonical;
}

/** Returns the units that `analyte` can be entered in, the canonical unit first. */
export function getAllowedUnits(analyte) {
  const { canonical, alternative } = UNIT_DEFINITIONS[analyte];
  return alternative ? [canonical, alternative] : [canonical];
}

/** Returns the unit of `analyte` under the user's `gasUnit` and `chemUnit` settings. */
export function getDisplayUnit(analyte, { gasUnit, chemUnit }) {
  const definition = UNIT_DEFINITIONS[analyte];
  if (definition === PRESSURE) return gasUnit;
  return chemUnit === 'mg/dL' ? (definition.alternative ?? definition.canonical) : definition.canonical;
}

/** Returns the `{ multiplier, divisor }` that converts `unit` to the canonical unit of `analyte`. */
function getConversion(analyte, unit) {
  const { canonical, multiplier, divisor } = UNIT_DEFINITIONS[analyte];
  if (!getAllowedUnits(analyte).includes(unit)) {
    throw new RangeError(`unit "${unit}" is not allowed for analyte "${analyte}"`);
  }
  return unit === canonical ? { multiplier: 1, divisor: 1 } : { multiplier, divisor };
}

/** Converts a measurement to its canonical unit, unrounded. */
export function convertToCanonical({ analyte, value, unit }) {
  const { multiplier, divisor } = getConversion(analyte, unit);
  return removeFloatError((value * multiplier) / divisor);
}

/** Converts `canonicalValue` of `analyte` to `unit`, unrounded. */
export function convertFromCanonical(analyte, canonicalValue, unit) {
  const { multiplier, divisor } = getConversion(analyte, unit);
  return removeFloatError((canonicalValue * divisor) / multiplier);
}
