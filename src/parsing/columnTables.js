import { GAS_UNITS, parseNumber } from '../gas';
import { AMBIGUOUS_CELL, isPhCell } from './cells';
import { groupBy } from './collections';
import { resolveSample, resolveVariant } from './labels';
import { isNumber, isReference, isTime } from './tokens';

export const MAX_TABLE_COLUMNS = 60;

// Common arterial and venous reference intervals. Side by side, without times above them, these are
// not results.
const PH_REFERENCE_INTERVALS = [
  [7.35, 7.45],
  [7.37, 7.45],
  [7.36, 7.44],
  [7.38, 7.42],
  [7.38, 7.44],
  [7.38, 7.46],
  [7.31, 7.41],
  [7.32, 7.42],
  [7.32, 7.43],
  [7.33, 7.43],
];
const NORMAL_PH = 7.4;
const SINGLE_DIGIT = /^\d$/;

const isPhRow = (row) => row.label.quantity === 'pH' && row.cells.length > 0;
const isBound = (cell) => cell.type === 'bound';
const getLabelKey = ({ label }) => `${label.quantity} ${resolveVariant(label)} ${resolveSample(label)}`;

/**
 * Returns `{ key, position }` for each gas in a table: `key` groups its results and `position` orders it in
 * the text. A time that is unique in the table is the key, so that tables with the same times merge. The only
 * gas of a table gets null, like rows outside tables.
 */
export function createTableSlots(timeTexts, tableToken) {
  if (timeTexts.length === 1) return [null];
  const occurrences = groupBy(timeTexts, (timeText) => timeText);
  return timeTexts.map((timeText, index) => {
    const position = tableToken.start + index;
    const isUnique = timeText !== null && occurrences.get(timeText).length === 1;
    return { key: isUnique ? timeText : `${tableToken.start}#${index}`, position };
  });
}

/**
 * Splits the rows into blocks of `{ headerLines, rows }`. A line of times or a repeated pH label starts a
 * block.
 */
function splitIntoBlocks(lines) {
  const blocks = [];
  let block;
  const startBlock = () => {
    block = { headerLines: [], rows: [], phKeys: [], hasReferenceHeading: false };
    blocks.push(block);
  };
  startBlock();

  lines.forEach((line, index) => {
    if (line.rows.length === 0 && line.tokens.some(isTime)) {
      if (block.headerLines.at(-1) !== lines[index - 1]) startBlock();
      block.headerLines.push(line);
    }
    if (line.rows.length === 0 && line.tokens.some(isReference)) block.hasReferenceHeading = true;
    for (const row of line.rows) {
      if (isPhRow(row)) {
        const key = getLabelKey(row);
        if (block.phKeys.includes(key)) startBlock();
        block.phKeys.push(key);
      }
      block.rows.push(row);
    }
  });
  return blocks;
}

// The times are on the last header line, one per line, or on a line of dates above a line of clock times.
function findColumnTimes(headerLines, columnCount) {
  const timesByLine = headerLines.map((line) => line.tokens.filter(isTime).map((token) => token.text));
  const fullLines = timesByLine.slice(-2).filter((times) => times.length === columnCount);
  if (fullLines.length > 0)
    return fullLines[0].map((_, index) => fullLines.map((times) => times[index]).join(' '));
  const allTimes = timesByLine.flat();
  return allTimes.length === columnCount ? allTimes : null;
}

const createLayout = (cells, { delimiterCount }) => ({
  cellIndexes: cells.map((cell) => cell.cellIndex),
  delimiterCount,
});

function alignByDelimiters(row, { cellIndexes, delimiterCount }) {
  if (row.delimiterCount !== delimiterCount || new Set(cellIndexes).size < cellIndexes.length) return null;
  const cells = row.cells.filter((cell) => !isBound(cell) || cellIndexes.includes(cell.cellIndex));
  const alignedCells = cellIndexes.map((cellIndex) => cells.find((cell) => cell.cellIndex === cellIndex));
  return alignedCells.filter(Boolean).length === cells.length ? alignedCells : null;
}

/**
 * Returns the positions of the result columns in a block, or null if the block is not a table of several
 * gases.
 */
function findLayout(headerLines, rows) {
  const headerLine = headerLines.at(-1);
  const timeTokens = headerLine?.tokens.filter(isTime) ?? [];
  if (timeTokens.length > 1 && timeTokens.length <= MAX_TABLE_COLUMNS) {
    const headerLayout = createLayout(timeTokens, headerLine);
    if (rows.every((row) => alignByDelimiters(row, headerLayout))) return headerLayout;
  }

  const widestRow = rows.reduce((widest, row) => (row.cells.length > widest.cells.length ? row : widest));
  const modelRow = rows.find(isPhRow) ?? widestRow;
  const { cells } = modelRow;
  if (cells.length < 2 || cells.length > MAX_TABLE_COLUMNS) return null;
  const isPhSeries =
    isPhRow(modelRow) &&
    cells.every((cell) => isPhCell(cell) || isBound(cell) || cell.type === 'placeholder') &&
    rows.some((row) => row !== modelRow && row.cells.length === cells.length);
  return isPhSeries || findColumnTimes(headerLines, cells.length) ? createLayout(cells, modelRow) : null;
}

// A bound is a result or a one-sided reference range; it is read as a result only where the count
// requires it.
function alignCells(row, layout, hasRangeColumn) {
  const columnCount = layout.cellIndexes.length;
  const unboundedCells = row.cells.filter((cell) => !isBound(cell));
  if (unboundedCells.length === columnCount) return unboundedCells;
  // In a row that is short of cells, a free-standing hyphen may be an empty cell.
  if (row.cells.some((cell) => cell.sign === 'hyphen')) return null;
  const hasAllCells = row.cells.length === columnCount && (!hasRangeColumn || row.rangeToken !== null);
  return alignByDelimiters(row, layout) ?? (hasAllCells ? row.cells : null);
}

function findReferenceColumns(rows, hasNormalValueColumn) {
  const values = rows.find(isPhRow)?.cells.map((cell) => parseNumber(cell.text)) ?? [];
  const lowIndex = values.findIndex((value, index) =>
    PH_REFERENCE_INTERVALS.some(([low, high]) => value === low && values[index + 1] === high),
  );
  if (lowIndex >= 0) return [lowIndex, lowIndex + 1];
  return hasNormalValueColumn ? [values.lastIndexOf(NORMAL_PH)] : [];
}

function readTable({ headerLines, hasReferenceHeading }, rows, layout) {
  const times = findColumnTimes(headerLines, layout.cellIndexes.length);
  const hasRangeColumn = rows.some((row) => row.rangeToken !== null);
  const referenceColumns = times ? [] : findReferenceColumns(rows, hasReferenceHeading && !hasRangeColumn);
  const columns = [...layout.cellIndexes.keys()].filter((column) => !referenceColumns.includes(column));
  const timeTexts = columns.map((column) => times?.[column] ?? null);
  const tableSlots = createTableSlots(timeTexts, rows[0].token);
  const unalignedKeys = new Set();

  return rows.flatMap((row) => {
    const cells = alignCells(row, layout, hasRangeColumn);
    if (!cells) {
      if (unalignedKeys.has(getLabelKey(row))) return [];
      unalignedKeys.add(getLabelKey(row));
    }
    return columns
      .map((column, index) => ({
        row,
        cell: cells ? cells[column] : AMBIGUOUS_CELL,
        tableSlot: tableSlots[index],
        timeText: timeTexts[index],
      }))
      .filter(({ cell }) => cell !== undefined && cell.type !== 'placeholder');
  });
}

// "Lactate 4.1 > 2.2" is a trend. Only pO2 has a reference range without an upper limit.
function isArrowTrend({ label, cells }) {
  return label.quantity !== 'pO2' && isNumber(cells[0]) && cells[1].text.startsWith('>');
}

function selectOnlyCell(row) {
  const { cells } = row;
  if (cells.length < 2) return cells[0] ?? null;
  if (isArrowTrend(row)) return AMBIGUOUS_CELL;
  // "> 17 0" is a bound that has lost its decimal mark.
  if (isBound(cells[0]) && !cells[0].unitToken && SINGLE_DIGIT.test(cells[1].text)) return cells[0];
  const [first, ...others] = cells.filter((cell) => !isBound(cell));
  if (others.length === 0) return first ?? cells[0];
  // "52 mmHg 35 45": the range has lost its hyphen.
  const endsWithRange =
    first.unitToken !== null &&
    others.length === 2 &&
    others.every((cell) => isNumber(cell) && cell.unitToken === null) &&
    parseNumber(others[0].text) < parseNumber(others[1].text);
  const isInBothGasUnits =
    cells.length === 2 &&
    GAS_UNITS.every((unit) => cells.some((cell) => cell.unitToken?.entry.unit === unit));
  return endsWithRange || isInBothGasUnits ? first : AMBIGUOUS_CELL;
}

function readSingleResult(row) {
  return { row, cell: selectOnlyCell(row), tableSlot: row.tableSlot, timeText: row.timeText };
}

function readBlock(block) {
  const { headerLines, rows } = block;
  const tableRows = rows.filter((row) => !row.isPaired && row.cells.length > 0);
  const layout = tableRows.length > 0 ? findLayout(headerLines, tableRows) : null;
  if (!layout) return rows.map(readSingleResult);
  const pairedResults = rows.filter((row) => row.isPaired).map(readSingleResult);
  return readTable(block, tableRows, layout).concat(pairedResults);
}

/**
 * Returns the results in the rows of `lines` as `{ row, cell, tableSlot, timeText }`: one per column for a
 * row in a table of several gases, otherwise one per row. `cell` is null for a label without a result.
 */
export function listResults(lines) {
  const results = [];
  const headerTimes = [];
  const slotsByKey = new Map();
  for (const block of splitIntoBlocks(lines)) {
    const timeTokens = block.headerLines.at(-1)?.tokens.filter(isTime);
    for (const result of readBlock(block)) {
      results.push(result);
      headerTimes.push(timeTokens?.length === 1 ? timeTokens[0].text : null);
      if (result.tableSlot) slotsByKey.set(result.tableSlot.key, result.tableSlot);
    }
  }
  if (slotsByKey.size === 0) return results;
  // A table with one column joins the column of another table that has the same time.
  results.forEach((result, index) => {
    result.tableSlot ??= slotsByKey.get(headerTimes[index]) ?? null;
  });
  return results;
}
