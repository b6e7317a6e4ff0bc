import { isWithinHardLimits, parseNumber } from '../gas';
import { AMBIGUOUS_CELL } from './cells';
import { estimateBicarbonates, isPlausibleBaseExcess } from './plausibility';
import { isNumber } from './tokens';

const DEFAULT_ORDER = ['pH', 'pCO2', 'pO2', 'HCO3'];
// Wide enough for an invented teaching gas that does not follow Henderson–Hasselbalch.
const MAX_BICARBONATE_RATIO = 1.5;
// In mmHg. A lower number that stands alone is more often a bicarbonate.
const MIN_UNAMBIGUOUS_PO2 = 45;

// After the fourth number, a saturation and a base excess both occur.
function isBaseExcessCell(cell, cells) {
  if (cell.unitToken?.type === 'percent') return false;
  const [baseExcess, pH, bicarbonate] = [cell, cells[0], cells[3]].map(({ text }) => parseNumber(text));
  return cell.sign !== 'none' || isPlausibleBaseExcess(baseExcess, pH, bicarbonate);
}

function canBeBicarbonate(cell) {
  if (!isNumber(cell) || cell.sign !== 'none' || cell.unitToken?.type === 'percent') return false;
  return isWithinHardLimits({ analyte: 'HCO3', value: parseNumber(cell.text), unit: 'mmol/L' });
}

/**
 * Returns the quantities whose position is in doubt. "pH/pCO2/HCO3" is also written, alone or followed by a
 * pO2, a saturation or a base excess.
 */
function listAmbiguousQuantities(cells) {
  if (!canBeBicarbonate(cells[2])) return [];
  const [pH, pco2, thirdValue, fourthValue] = cells.map(({ text }) => parseNumber(text));
  const estimates = pco2 === null ? [] : estimateBicarbonates(pH, { value: pco2, unit: null });
  const fitsEstimate = (value) =>
    estimates.some((estimate) => Math.max(value / estimate, estimate / value) <= MAX_BICARBONATE_RATIO);

  if (canBeBicarbonate(cells[3])) {
    return fitsEstimate(thirdValue) && !fitsEstimate(fourthValue) ? ['pO2', 'HCO3'] : [];
  }
  const isPo2 = thirdValue >= MIN_UNAMBIGUOUS_PO2 && estimates.length > 0 && !fitsEstimate(thirdValue);
  return isPo2 ? [] : ['pO2'];
}

/** Returns `{ label, cell }` for the `cells` of slash shorthand that has no legend. */
export function pairByDefaultOrder(cells) {
  const ambiguousQuantities = listAmbiguousQuantities(cells);
  const pairs = DEFAULT_ORDER.slice(0, cells.length).map((quantity, index) => {
    const cell = cells[index];
    const isAmbiguous = (index > 0 && cell.sign !== 'none') || ambiguousQuantities.includes(quantity);
    return { quantity, cell: isAmbiguous ? AMBIGUOUS_CELL : cell };
  });
  const baseExcessCell = cells.slice(DEFAULT_ORDER.length).find((cell) => isBaseExcessCell(cell, cells));
  if (baseExcessCell) pairs.push({ quantity: 'BE', cell: baseExcessCell });
  return pairs.map(({ quantity, cell }) => ({ label: { quantity, qualifiers: [], text: quantity }, cell }));
}
