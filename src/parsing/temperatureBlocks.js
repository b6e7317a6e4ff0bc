import { TEMPERATURE_DEPENDENT_ANALYTES, getQualifier, resolveVariant } from './labels';
import { isCell, isTime } from './tokens';

const TEMPERATURE_FIELD_WORD = /^(?:t|temp.*)$/i;

/** Returns 'measured', 'corrected', 'patientTemperature' or null for a line without rows. */
function classifyHeading(tokens) {
  if (tokens.some(isCell)) return null;
  if (tokens.some((token) => token.entry.qualifier === 'corrected')) return 'corrected';
  const temperatureToken = tokens.find((token) => token.type === 'temperature');
  if (!temperatureToken) return null;
  if (getQualifier(temperatureToken) === 'corrected')
    return tokens.length === 1 ? 'corrected' : 'patientTemperature';
  return tokens.some((token) => TEMPERATURE_FIELD_WORD.test(token.text)) ? null : 'measured';
}

/**
 * Adds the qualifier 'corrected' to the pH, pCO2 and pO2 rows directly under a patient-temperature heading, where
 * analysers such as i-STAT repeat them with unchanged labels. A field such as "Temp 39.5 °C" is such a heading only
 * after results under a 37 °C heading on the same slip.
 */
export function markCorrectedRows(lines) {
  let pendingAnalytes = [];
  let hasMeasuredHeading = false;
  let hasMeasuredRows = false;

  for (const { tokens, rows } of lines) {
    if (rows.length === 0) {
      const heading = classifyHeading(tokens);
      if (heading === 'measured' || tokens.some(isTime)) {
        hasMeasuredHeading = heading === 'measured';
        hasMeasuredRows = false;
      }
      const isCorrected = heading === 'corrected' || (heading === 'patientTemperature' && hasMeasuredRows);
      if (isCorrected) pendingAnalytes = TEMPERATURE_DEPENDENT_ANALYTES;
      else if (!tokens.some(isCell)) pendingAnalytes = [];
    }
    for (const { label } of rows) {
      const isCorrected = pendingAnalytes.includes(label.quantity) && resolveVariant(label) === 'plain';
      if (isCorrected) label.qualifiers.push('corrected');
      pendingAnalytes = isCorrected ? pendingAnalytes.filter((analyte) => analyte !== label.quantity) : [];
      hasMeasuredRows = hasMeasuredHeading;
    }
  }
}
