import { getAllowedUnits, isWithinHardLimits, normaliseFio2, parseNumber } from '../gas';
import { hasLeadingHyphen } from './cells';
import { resolveSample, resolveVariant } from './labels';

// More decimals than an analyser prints: a thousands separator ("1,200"), or an arrow that was read
// as a digit.
const EXCESS_PH_DECIMALS = /[.,]\d{4}/;
const EXCESS_DECIMALS = /[.,]\d{3}/;
const DECIMAL_MARK = /[.,]/;
// A hyphen after these labels is neither a sign nor a charge.
const UNSIGNED_ANALYTES = ['pH', 'pCO2', 'pO2', 'lactate', 'glucose'];

const MAX_FLAG_TOKENS = 1;

const NO_RESULT = {};
const AMBIGUOUS = { reason: 'ambiguous' };

/**
 * Returns a reading: one statement about a `quantity`, which is an analyte, 'fio2', 'sample' or 'time'.
 * `value` is null where the text has no usable value, and `reason` then gives the cause, if there is one to
 * report.
 */
export function createReading(quantity, token, fields) {
  return {
    quantity,
    position: token.start,
    sentenceId: token.sentenceId,
    value: fields.value ?? null,
    unit: fields.unit ?? null,
    reason: fields.reason ?? null,
    variant: fields.variant ?? 'plain',
    sample: fields.sample ?? null,
    sourceLabel: fields.sourceLabel ?? '',
    hasCell: fields.hasCell ?? false,
    isResultRow: fields.isResultRow ?? false,
    timeText: fields.timeText ?? null,
    tableSlot: fields.tableSlot ?? null,
  };
}

/**
 * Returns the allowed unit that `unitToken` states, null for no unit, or undefined for a unit of something
 * else.
 */
function resolveUnit(analyte, unitToken) {
  if (!unitToken) return analyte === 'pH' ? '' : null;
  const { unit } = unitToken.entry;
  if (analyte === 'lactate' && unit === 'mEq/L') return 'mmol/L';
  return getAllowedUnits(analyte).find((allowedUnit) => allowedUnit === unit);
}

/** Returns 1 or -1 for a base excess cell, or null if the text does not settle the sign. */
function resolveSign({ qualifiers }, { sign }, isHyphenSeparated) {
  // "Base deficit -9" is written for a base excess of both -9 and +9.
  if (qualifiers.includes('deficit')) return sign === 'none' ? -1 : null;
  if (sign === 'unclear') return null;
  if (sign !== 'hyphen') return sign === 'minus' ? -1 : 1;
  if (qualifiers.includes('hyphenSeparated')) return isHyphenSeparated ? 1 : null;
  return isHyphenSeparated ? null : -1;
}

function hasPrintablePrecision(analyte, text) {
  return analyte === 'pH'
    ? DECIMAL_MARK.test(text) && !EXCESS_PH_DECIMALS.test(text)
    : !EXCESS_DECIMALS.test(text);
}

function evaluateAnalyte({ label, unitToken }, cell, isHyphenSeparated) {
  const analyte = label.quantity;
  const unit = resolveUnit(analyte, cell.unitToken ?? unitToken);
  if (unit === undefined || cell.type === 'placeholder') return NO_RESULT;
  if (cell.type === 'bound') return { reason: 'bound' };
  if (cell.type !== 'number') return AMBIGUOUS;

  const sign = analyte === 'BE' ? resolveSign(label, cell, isHyphenSeparated) : 1;
  if (sign === null) return AMBIGUOUS;
  const value = parseNumber(sign < 0 ? `-${cell.text}` : cell.text);
  const candidateUnits = unit === null ? getAllowedUnits(analyte) : [unit];
  if (!candidateUnits.some((candidateUnit) => isWithinHardLimits({ analyte, value, unit: candidateUnit }))) {
    return { reason: 'outsideLimits' };
  }
  return hasPrintablePrecision(analyte, cell.text) ? { value, unit } : AMBIGUOUS;
}

function evaluateFio2(row, cell) {
  const unitToken = cell.unitToken ?? row.unitToken;
  const number = cell.type === 'number' || cell.text.startsWith('.') ? parseNumber(cell.text) : null;
  // "1 L" is a flow and "1 %" is not a fraction, so a bare 1 counts only with decimals.
  if (number === null || cell.text === '1' || (unitToken && unitToken.type !== 'percent')) return NO_RESULT;
  return { value: normaliseFio2(number) };
}

function evaluateCell(row, cell, isHyphenSeparated) {
  if (!cell) return NO_RESULT;
  return row.label.quantity === 'fio2'
    ? evaluateFio2(row, cell)
    : evaluateAnalyte(row, cell, isHyphenSeparated);
}

/** Converts the output of `listResults` to readings, without the labels of other quantities. */
export function evaluateResults(results) {
  const isHyphenSeparated = results.some(
    ({ row, cell }) => hasLeadingHyphen(cell) && UNSIGNED_ANALYTES.includes(row.label.quantity),
  );
  const readings = [];
  for (const { row, cell, tableSlot, timeText } of results) {
    const { label, token } = row;
    const variant = resolveVariant(label);
    if (variant === null) continue;
    const { value, unit, reason } = evaluateCell(row, cell, isHyphenSeparated);
    readings.push(
      createReading(label.quantity, token, {
        value,
        unit,
        reason,
        variant,
        sample: resolveSample(label),
        sourceLabel: label.text,
        hasCell: cell !== null,
        // A label that opens its line is a result row even if the result is unreadable; a label in
        // prose is not.
        isResultRow: value !== undefined || reason !== undefined || label.firstIndex <= MAX_FLAG_TOKENS,
        timeText,
        tableSlot,
      }),
    );
  }
  return readings;
}
