import { readAnnotations } from './annotations';
import { listResults } from './columnTables';
import { groupIntoGases } from './grouping';
import { hasDanishNotation } from './labels';
import { getLexiconMatcher } from './lexicon';
import { MAX_REPORT_LENGTH, normaliseText } from './normaliseText';
import { createResultFilter } from './passages';
import { evaluateResults } from './readings';
import { readLabelledRows } from './rows';
import { readRowTables } from './rowTables';
import { buildGas, summariseReadings } from './selection';
import { createShorthandReader } from './slashShorthand';
import { markCorrectedRows } from './temperatureBlocks';
import { tokeniseText } from './tokenise';
import { joinWrappedRows } from './wrappedRows';

function mergeRows(labelledRows, shorthandRows) {
  if (shorthandRows.length === 0) return labelledRows;
  return labelledRows.concat(shorthandRows).sort((first, second) => first.token.start - second.token.start);
}

/** Returns the lines of normalised `text` as `{ tokens, delimiterCount, labels, rows }`. */
function readLines(text, { formatSwitches, isRecognised }) {
  const report = { text, isRecognised, isDanish: hasDanishNotation(text) };
  const lines = joinWrappedRows(tokeniseText(text, getLexiconMatcher(formatSwitches)), report);
  const tableRowsByLine = readRowTables(lines, report);
  const readShorthand = createShorthandReader(report);
  const filterResults = createResultFilter();

  return lines.map((line) => {
    const { tokens, delimiterCount } = line;
    const { rows: shorthandRows, remainingTokens } = readShorthand(line);
    const labelledRows = readLabelledRows({ tokens: remainingTokens, delimiterCount }, report);
    const rows = tableRowsByLine.get(line) ?? mergeRows(labelledRows, shorthandRows);
    const labels = labelledRows.map((row) => row.label);
    return { tokens, delimiterCount, labels, rows: filterResults(tokens, rows) };
  });
}

// A discussion quotes its gas: "The pH of 7.25 shows acidaemia."
function repeatsPartOf({ values }, previousGas) {
  const isRepeated = ({ analyte, value }) =>
    previousGas.values.some((previous) => previous.analyte === analyte && previous.value === value);
  return values.length < previousGas.values.length && values.every(isRepeated);
}

/**
 * Reads the blood gases in pasted or recognised `text`, in text order. Each gas is `{ values: [{ analyte,
 * value, unit, sourceLabel }], fio2, sample, timeText, skipped: [{ analyte, reason }] }`. `unit` is null
 * where the text states none. `formatSwitches` maps a format id to false to disable its labels.
 * `isRecognised` marks text from a scan, which has one printed row per line and may lack any word. Returns []
 * if `text` has no value or is longer than MAX_REPORT_LENGTH.
 */
export function parseReport(text, { formatSwitches, isRecognised = false } = {}) {
  if (typeof text !== 'string' || text.length > MAX_REPORT_LENGTH) return [];
  const lines = readLines(normaliseText(text), { formatSwitches, isRecognised });
  markCorrectedRows(lines);
  const annotations = readAnnotations(lines);
  const readings = evaluateResults(listResults(lines)).concat(annotations);
  const summary = summariseReadings(readings);
  return groupIntoGases(readings)
    .map((group) => buildGas(group, summary))
    .filter((gas) => gas !== null)
    .filter((gas, index, gases) => index === 0 || !repeatsPartOf(gas, gases[index - 1]));
}
