import { TEMPERATURE_DEPENDENT_ANALYTES, getQualifier, resolveVariant } from './labels';
import { createTypeTest, isCell, isTime } from './tokens';

// "T 38.5 °C" and "Pt Temp: 38.5 °C" are fields, which say nothing about the rows below them.
const TEMPERATURE_FIELD_WORD = /^(?:t|temp.*)$/i;
const MAX_INLINE_HEADING_TOKENS = 3;

const isReportBoundary = createTypeTest('time', 'sentenceEnd');

/** Returns 'measured', 'corrected' or null for a line without rows. */
function classifyHeading(tokens) {
  if (tokens.some(isCell)) return null;
  if (tokens.some((token) => token.entry.qualifier === 'corrected')) return 'corrected';
  const temperatureToken = tokens.find((token) => token.type === 'temperature');
  if (!temperatureToken || tokens.some((token) => TEMPERATURE_FIELD_WORD.test(token.text))) return null;
  if (getQualifier(temperatureToken) !== 'corrected') return 'measured';
  return tokens.length === 1 ? 'corrected' : null;
}

// Where line breaks are lost, the heading stands directly before the label: "37.0°C pH 7.35".
function followsMeasuredHeading(tokens, { firstIndex }) {
  const headingTokens = tokens.slice(Math.max(0, firstIndex - MAX_INLINE_HEADING_TOKENS), firstIndex);
  if (headingTokens.at(-1)?.type !== 'temperature') return false;
  return classifyHeading(headingTokens.filter((token) => !isCell(token))) === 'measured';
}

/**
 * Adds the qualifier 'corrected' to pH, pCO2 and pO2 where an analyser such as i-STAT repeats them with
 * unchanged labels: directly under a patient-temperature heading, directly after a corrected pH, or from a
 * second pH after one 37 °C heading.
 */
export function markCorrectedRows(lines) {
  let pendingAnalytes = [];
  let hasMeasuredHeading = false;
  const measuredAnalytes = new Set();

  function startReport(isMeasuredHeading) {
    hasMeasuredHeading = isMeasuredHeading;
    measuredAnalytes.clear();
  }

  function readPhLabel(variant) {
    if (variant === 'corrected' && pendingAnalytes.length === 0) {
      pendingAnalytes = [...measuredAnalytes];
    } else if (variant === 'plain' && measuredAnalytes.has('pH')) {
      if (hasMeasuredHeading) pendingAnalytes = TEMPERATURE_DEPENDENT_ANALYTES;
      else measuredAnalytes.clear();
    }
  }

  function markLabel(label) {
    const { quantity } = label;
    const variant = TEMPERATURE_DEPENDENT_ANALYTES.includes(quantity) ? resolveVariant(label) : null;
    if (quantity === 'pH') readPhLabel(variant);
    if (variant !== null && pendingAnalytes.includes(quantity)) {
      label.qualifiers.push('corrected');
      pendingAnalytes = pendingAnalytes.filter((analyte) => analyte !== quantity);
    } else {
      pendingAnalytes = [];
      if (variant === 'plain') measuredAnalytes.add(quantity);
    }
  }

  for (const { tokens, rows } of lines) {
    const heading = rows.length === 0 ? classifyHeading(tokens) : null;
    if (heading === 'measured' || tokens.some(isTime)) startReport(heading === 'measured');
    if (heading === 'corrected') pendingAnalytes = TEMPERATURE_DEPENDENT_ANALYTES;
    else if (rows.length === 0 && !tokens.some(isCell)) pendingAnalytes = [];

    let previousPhIndex = 0;
    for (const { label } of rows.filter((row) => !row.isPaired)) {
      if (label.quantity === 'pH') {
        if (followsMeasuredHeading(tokens, label)) startReport(true);
        else if (tokens.slice(previousPhIndex, label.firstIndex).some(isReportBoundary)) startReport(false);
        previousPhIndex = label.firstIndex;
      }
      markLabel(label);
    }
  }
}
