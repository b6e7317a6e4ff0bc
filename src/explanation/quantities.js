import { getWorkingValue } from '../analysis';
import {
  convertFromCanonical,
  convertToCanonical,
  countDecimals,
  formatNumber,
  getCanonicalUnit,
  getDisplayUnit,
  roundToDecimals,
} from '../gas';

// Decimals kept when a value is converted to one of these units. Every other unit equals its canonical unit.
const CONVERTED_DECIMALS = { kPa: 2, 'mg/dL': 1, 'g/dL': 2 };
const MIN_DECIMALS = { '': 2, kPa: 1, 'g/dL': 1 };

function isConvertedUnit(unit) {
  return unit in CONVERTED_DECIMALS;
}

function convertForDisplay(analyte, canonicalValue, unit, decimals = CONVERTED_DECIMALS[unit]) {
  if (!isConvertedUnit(unit)) return canonicalValue;
  return roundToDecimals(convertFromCanonical(analyte, canonicalValue, unit), decimals);
}

export function formatQuantity(value, unit, language, minDecimals = MIN_DECIMALS[unit]) {
  return `${formatNumber(value, language, minDecimals)} ${unit ?? ''}`.trim();
}

function formatSpan({ min, max }, unit, language) {
  const separator = min < 0 ? ' … ' : '–';
  const minDecimals = Math.max(MIN_DECIMALS[unit] ?? 0, countDecimals(min), countDecimals(max));
  return (
    formatNumber(min, language, minDecimals) + separator + formatQuantity(max, unit, language, minDecimals)
  );
}

/** Returns `{ value, unit }` of `measurement` in the user's unit. */
export function convertToDisplayUnit(measurement, preferences) {
  const unit = getDisplayUnit(measurement.analyte, preferences);
  if (unit === measurement.unit) return { value: measurement.value, unit };
  if (!isConvertedUnit(unit)) return { value: getWorkingValue(measurement), unit };
  return { value: convertForDisplay(measurement.analyte, convertToCanonical(measurement), unit), unit };
}

/**
 * Returns `measurement` as `text` in the user's unit. `equivalent` is the working or the entered value where
 * that differs, such as '= 60.0 mmHg', and otherwise null.
 */
export function describeMeasurement(measurement, preferences) {
  const { language } = preferences;
  const displayed = convertToDisplayUnit(measurement, preferences);
  const workingValue = getWorkingValue(measurement);
  const displayedText = formatQuantity(displayed.value, displayed.unit, language);
  const workingText = formatQuantity(workingValue, getCanonicalUnit(measurement.analyte), language, 1);

  if (isConvertedUnit(displayed.unit)) return { text: displayedText, equivalent: `= ${workingText}` };
  if (isConvertedUnit(measurement.unit)) {
    return {
      text: workingText,
      equivalent: `= ${formatQuantity(measurement.value, measurement.unit, language)}`,
    };
  }
  return { text: displayedText, equivalent: workingValue === measurement.value ? null : `≈ ${workingText}` };
}

/** Prints a canonical value in the user's unit, followed by the canonical one where they differ. */
export function formatCanonicalValue(analyte, canonicalValue, preferences) {
  const unit = getDisplayUnit(analyte, preferences);
  const text = formatQuantity(convertForDisplay(analyte, canonicalValue, unit), unit, preferences.language);
  if (!isConvertedUnit(unit)) return text;
  return `${text} (${formatQuantity(canonicalValue, getCanonicalUnit(analyte), preferences.language)})`;
}

/** As formatCanonicalValue, for a range. `decimals` overrides the precision of the converted limits. */
export function formatCanonicalRange({ analyte, min, max }, preferences, decimals) {
  const unit = getDisplayUnit(analyte, preferences);
  const converted = {
    min: convertForDisplay(analyte, min, unit, decimals),
    max: convertForDisplay(analyte, max, unit, decimals),
  };
  const text = formatSpan(converted, unit, preferences.language);
  if (!isConvertedUnit(unit)) return text;
  return `${text} (${formatSpan({ min, max }, getCanonicalUnit(analyte), preferences.language)})`;
}
