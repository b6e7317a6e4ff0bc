import {
  ANALYTES,
  formatAnalyteValue,
  formatNumber,
  getDisplayUnit,
  isWithinHardLimits,
  normaliseFio2,
  parseNumber,
} from '../../gas';

// A row is `{ text, unit, origin, confirmed, sourceLabel, isUnitFromSettings }`. Empty text is an absent value.
function createRow(analyte, gas, preferences) {
  const settingsUnit = getDisplayUnit(analyte, preferences);
  const entry = gas.values.find((value) => value.analyte === analyte);
  if (!entry)
    return {
      text: '',
      unit: settingsUnit,
      origin: 'type',
      confirmed: true,
      sourceLabel: null,
      isUnitFromSettings: false,
    };
  return {
    text: formatAnalyteValue(analyte, entry.value, preferences.language),
    unit: entry.unit ?? settingsUnit,
    origin: entry.origin ?? gas.source,
    confirmed: entry.confirmed ?? gas.source !== 'scan',
    sourceLabel: entry.sourceLabel ?? null,
    isUnitFromSettings: entry.unit === null,
  };
}

/** Returns the form values for `gas`, which is a stored case or a draft. */
export function createFormValues(gas, preferences, suggestedLabel) {
  return {
    rows: Object.fromEntries(ANALYTES.map((analyte) => [analyte, createRow(analyte, gas, preferences)])),
    fio2: gas.fio2 ? formatNumber(gas.fio2, preferences.language, 2) : '',
    label: gas.label ?? suggestedLabel,
    sampleTime: gas.sampleTime ?? null,
  };
}

/** Returns the measurement in `row`, or null when it is empty or invalid. */
export function readMeasurement(analyte, { text, unit, origin, confirmed }) {
  const measurement = { analyte, value: parseNumber(text), unit, origin, confirmed };
  return measurement.value !== null && isWithinHardLimits(measurement) ? measurement : null;
}

export function readMeasurements(rows) {
  return ANALYTES.map((analyte) => readMeasurement(analyte, rows[analyte])).filter(Boolean);
}

/** Returns the FiO2 in `text` as a fraction, or null. A fraction followed by a percent sign is not accepted. */
export function readFio2(text) {
  const value = parseNumber(text.replace(/%\s*$/, ''));
  if (value === null || (text.includes('%') && value <= 1)) return null;
  return normaliseFio2(value);
}

export function readCaseFields({ rows, fio2, label, sampleTime }, suggestedLabel) {
  return {
    values: readMeasurements(rows),
    fio2: readFio2(fio2),
    label: label.trim() || suggestedLabel,
    sampleTime,
  };
}
