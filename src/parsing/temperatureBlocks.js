import { TEMPERATURE_DEPENDENT_ANALYTES, getQualifier, resolveVariant } from './labels';
import { isCell, isTime } from './tokens';

// "T 38.5 °C" and "Pt Temp: 38.5 °C" are fields, which say nothing about the rows below them.
const TEMPERATURE_FIELD_WORD = /^(?:t|temp.*)$/i;

/** Returns 'measured', 'corrected' or null for a line without rows. */
function classifyHeading(tokens) {
  if (tokens.some(isCell)) return null;
  if (tokens.some((token) => token.entry.qualifier === 'corrected')) return 'corrected';
  const temperatureToken = tokens.find((token) => token.type === 'temperature');
  if (!temperatureToken || tokens.some((token) => TEMPERATURE_FIELD_WORD.test(token.text))) return null;
  if (getQualifier(temperatureToken) !== 'corrected') return 'measured';
  return tokens.length === 1 ? 'corrected' : null;
}

/**
 * Adds the qualifier 'corrected' to pH, pCO2 and pO2 where an analyser such as i-STAT repeats them with
 * unchanged labels: directly under a patient-temperature heading, or from a second pH under one 37 °C
 * heading.
 */
export function markCorrectedRows(lines) {
  let pendingAnalytes = [];
  let hasMeasuredHeading = false;
  let hasMeasuredPh = false;

  for (const { tokens, rows } of lines) {
    const heading = rows.length === 0 ? classifyHeading(tokens) : null;
    if (heading === 'measured' || tokens.some(isTime)) {
      hasMeasuredHeading = heading === 'measured';
      hasMeasuredPh = false;
    }
    if (heading === 'corrected') pendingAnalytes = TEMPERATURE_DEPENDENT_ANALYTES;
    else if (rows.length === 0 && !tokens.some(isCell)) pendingAnalytes = [];

    for (const { label } of rows.filter((row) => !row.isPaired)) {
      const isPlain = resolveVariant(label) === 'plain';
      if (isPlain && label.quantity === 'pH') {
        if (hasMeasuredPh) pendingAnalytes = TEMPERATURE_DEPENDENT_ANALYTES;
        hasMeasuredPh = hasMeasuredHeading;
      }
      const isCorrected = isPlain && pendingAnalytes.includes(label.quantity);
      if (isCorrected) label.qualifiers.push('corrected');
      pendingAnalytes = isCorrected ? pendingAnalytes.filter((analyte) => analyte !== label.quantity) : [];
    }
  }
}
