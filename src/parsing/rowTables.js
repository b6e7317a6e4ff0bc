import { AMBIGUOUS_CELL, isPhCell, readCell } from './cells';
import { groupBy } from './collections';
import { MAX_TABLE_COLUMNS, createTableSlots } from './columnTables';
import { findLabels } from './labels';
import { createRow, readRow } from './rows';
import {
  createTypeTest,
  isCell,
  isLabel,
  isNumber,
  isPunctuation,
  isRange,
  isTime,
  isUnit,
  isWord,
} from './tokens';

const isHeaderFiller = createTypeTest('slash', 'conjunction', 'listConnector');
const isHeading = (token) => !isPunctuation(token) && !isUnit(token) && !isHeaderFiller(token);

/**
 * Returns one entry per heading from the first label on: an empty row for a label, or null for another
 * heading.
 */
function readHeadings(tokens, report) {
  const labels = findLabels(tokens, report);
  return labels.flatMap((label, index) => {
    const endIndex = labels[index + 1]?.firstIndex ?? tokens.length;
    const otherHeadings = tokens.slice(label.lastIndex + 1, endIndex).filter(isHeading);
    return [readRow(label, tokens, endIndex), ...otherHeadings.map(() => null)];
  });
}

function readHeader({ tokens, delimiterCount }, report) {
  if (tokens.some(isCell) || tokens.some(isRange) || tokens.filter(isLabel).length < 2) return null;
  const headings = readHeadings(tokens, report);
  if (headings.length < 2 || headings.length > MAX_TABLE_COLUMNS) return null;
  const hasPh = headings.some((heading) => heading?.label.quantity === 'pH');
  // Recognised labels without numbers may be side-by-side rows that have lost their results.
  if (report.isRecognised && !hasPh) return null;
  const tokensByCell = [...groupBy(tokens, (token) => token.cellIndex)];
  return {
    headings,
    hasPh,
    delimiterCount,
    headingsByCell: new Map(
      tokensByCell.map(([cellIndex, group]) => [cellIndex, readHeadings(group, report)]),
    ),
    hasRowHeading: headings[0].label.firstIndex > tokens.findIndex((token) => !isPunctuation(token)),
  };
}

// A line of units under the header gives each heading its unit.
function applyUnitLine(header, { tokens, delimiterCount }) {
  const unitTokens = tokens.filter(isUnit);
  const headingsWithUnit = header.headings.filter((heading) => heading?.label.quantity !== 'pH');
  unitTokens.forEach((unitToken, index) => {
    const delimitedHeading = header.headingsByCell.get(unitToken.cellIndex)?.[0];
    if (delimitedHeading && delimiterCount === header.delimiterCount) delimitedHeading.unitToken = unitToken;
    const heading = headingsWithUnit[index];
    if (heading && unitTokens.length === headingsWithUnit.length) heading.unitToken = unitToken;
  });
}

function pairByDelimiters(header, line, cells) {
  if (header.delimiterCount === 0 || line.delimiterCount !== header.delimiterCount) return null;
  return [...groupBy(cells, (cell) => cell.cellIndex)].flatMap(([cellIndex, group]) => {
    const headings = header.headingsByCell.get(cellIndex);
    if (headings?.length !== 1) return [];
    return [{ heading: headings[0], cell: group.length === 1 ? group[0] : AMBIGUOUS_CELL }];
  });
}

function pairByOrder({ headings, hasPh, hasRowHeading }, line, cells) {
  // Without a pH to check the alignment, "BP 120/80" under "Low sodium and chloride" would pass as results.
  if (!hasPh && line.tokens.some(isWord)) return [];
  // A time such as "12.15" looks like a number.
  const startsWithCell = isCell(line.tokens.find((token) => !isPunctuation(token)));
  const resultCells = hasRowHeading && startsWithCell ? cells.slice(1) : cells;
  if (resultCells.length !== headings.length) return [];
  return headings.flatMap((heading, index) => (heading ? [{ heading, cell: resultCells[index] }] : []));
}

function readRecord(header, line) {
  const { tokens } = line;
  const cells = tokens.flatMap((token, index) => (isCell(token) ? [readCell(tokens, index)] : []));
  const pairs = pairByDelimiters(header, line, cells) ?? pairByOrder(header, line, cells);
  const isMisaligned = pairs.some(
    ({ heading, cell }) => heading.label.quantity === 'pH' && isNumber(cell) && !isPhCell(cell),
  );
  const rowHeadingCell = header.hasRowHeading && pairs[0]?.cell !== cells[0] ? cells[0] : undefined;
  return {
    line,
    pairs: isMisaligned ? [] : pairs,
    timeText: (tokens.find(isTime) ?? rowHeadingCell)?.text ?? null,
  };
}

function createRecordRows({ line, pairs, timeText }, tableSlot) {
  return pairs.map(({ heading: { label, unitToken }, cell }) => {
    const row = createRow(label, line.tokens[0], [cell]);
    return Object.assign(row, { unitToken, timeText, tableSlot, isPaired: true });
  });
}

/**
 * Reads tables that have the labels in a header and one gas per line. Returns a Map from each such line to
 * its rows.
 */
export function readRowTables(lines, report) {
  const tables = [];
  let header = null;
  for (const line of lines) {
    if (line.tokens.some(isLabel)) {
      header = readHeader(line, report);
      if (header) tables.push([]);
    } else if (header && line.tokens.some(isCell)) {
      const record = readRecord(header, line);
      if (record.pairs.length > 0) tables.at(-1).push(record);
    } else if (line.tokens.some(isWord) && !line.tokens.some(isUnit)) {
      header = null;
    } else if (header) {
      applyUnitLine(header, line);
    }
  }

  const rowsByLine = new Map();
  for (const records of tables.filter((table) => table.length > 0)) {
    const timeTexts = records.map((record) => record.timeText);
    const tableSlots = createTableSlots(timeTexts, records[0].line.tokens[0]);
    records.forEach((record, index) =>
      rowsByLine.set(record.line, createRecordRows(record, tableSlots[index])),
    );
  }
  return rowsByLine;
}
