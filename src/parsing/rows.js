import { AMBIGUOUS_CELL, readCell, removeGaugeTicks, removeSplitRanges } from './cells';
import { findLabels, getQualifier } from './labels';
import { applyRemarks } from './remarks';
import {
  createTypeTest,
  isCell,
  isNumber,
  isPunctuation,
  isRange,
  isRangeOrBound,
  isReference,
  isUnit,
} from './tokens';

const isFiller = createTypeTest('punctuation', 'minus', 'close', 'flag', 'time', 'comparison');
const isFillerBeforeCells = createTypeTest(
  'connector',
  'listConnector',
  'qualifier',
  'panelName',
  'temperature',
);
const isFillerBetweenCells = createTypeTest('conjunction', 'slash');
const isUnknownTerm = createTypeTest('word', 'modifier', 'specimen', 'target', 'slash', 'otherTest');
const namesAnotherQuantity = createTypeTest('specimen', 'modifier');

/** Returns a row: a label with the cells that may hold its results. `token` locates the row in the text. */
export function createRow(label, token, cells = []) {
  return {
    label,
    token,
    cells,
    unitToken: null,
    rangeToken: null,
    endToken: null,
    delimiterCount: 0,
    timeText: null,
    tableSlot: null,
    isPaired: false,
  };
}

function findCloseIndex(tokens, openIndex, endIndex) {
  let index = openIndex + 1;
  while (index < endIndex && tokens[index].type !== 'close') index += 1;
  return index;
}

// Brackets hold a unit, a range, a flag or a remark. They hold the result only as in "lactate (4.1 mmol/L)".
function readBrackets(row, tokens, openIndex, closeIndex) {
  const content = tokens.slice(openIndex + 1, closeIndex).filter((token) => !isPunctuation(token));
  const isBeforeCells = row.cells.length === 0;
  row.rangeToken ??= content.find(isRange) ?? null;
  if (content.some(isRangeOrBound) || !content.some(isCell)) {
    row.unitToken ??=
      content.find((token) => (isBeforeCells ? isUnit(token) : token.type === 'unit')) ?? null;
  }

  if (isBeforeCells && content.some(isUnknownTerm)) {
    row.label.qualifiers.push('otherQuantity');
  } else if (content[0]?.entry.qualifier === 'corrected' && !content.some(isCell)) {
    row.label.qualifiers.push('corrected');
  } else if (content.length === 1 && content[0].type !== 'temperature') {
    row.label.qualifiers.push(namesAnotherQuantity(content[0]) ? 'otherQuantity' : getQualifier(content[0]));
  } else if (isBeforeCells && content.length === 2 && tokens[openIndex].text === '(') {
    const isResult = isNumber(tokens[closeIndex - 2]) && isUnit(tokens[closeIndex - 1]);
    if (isResult) row.cells.push(readCell(tokens, closeIndex - 2));
  }
}

function findPreviousWord(tokens, index) {
  const previousToken = tokens[index - 1];
  return isPunctuation(previousToken) ? tokens[index - 2] : previousToken;
}

/**
 * Adds the cell at `index` to `row`. Returns false if the number starts another statement: "K 3.1, 2 hours
 * later".
 */
function addCell(row, tokens, index, isList) {
  const cell = readCell(tokens, index);
  const previousWord = findPreviousWord(tokens, index);
  const hasForeignUnit = cell.unitToken !== null && cell.unitToken.type !== 'unit';
  if (hasForeignUnit && row.cells.length > 0 && !isList && row.label.quantity !== 'fio2') return false;
  if (previousWord?.type === 'comparison') cell.type = 'bound';
  if (!isReference(previousWord)) row.cells.push(cell);
  return true;
}

/**
 * Reads the row of `label` from the tokens before `endIndex`, up to the first token that a row cannot
 * contain.
 */
export function readRow(label, tokens, endIndex, isList = false) {
  const row = createRow(label, label.nameToken);
  let resultIndex = null;
  let index = label.lastIndex + 1;
  for (; index < endIndex; index += 1) {
    const token = tokens[index];
    const hasCells = row.cells.length > 0;
    if (isCell(token)) {
      if (!addCell(row, tokens, index, isList)) break;
      resultIndex ??= index;
    } else if (token.type === 'open') {
      const closeIndex = findCloseIndex(tokens, index, endIndex);
      readBrackets(row, tokens, index, closeIndex);
      index = closeIndex;
    } else if (isUnit(token)) {
      if (!hasCells || token.type === 'unit') row.unitToken ??= token;
    } else if (isRange(token)) {
      row.rangeToken ??= token;
    } else if (!hasCells && isFillerBeforeCells(token)) {
      label.qualifiers.push(getQualifier(token));
    } else if (!isFiller(token) && !isReference(token) && !(hasCells && continuesCells(row, token))) {
      break;
    }
  }
  row.endToken = index < endIndex ? tokens[index] : null;
  if (row.cells.length === 1 && resultIndex !== null) applyRemarks(row, tokens, resultIndex, endIndex);
  row.cells = removeGaugeTicks(row.cells, row.rangeToken);
  return row;
}

// The word "Value" can follow a range's bound or gauge ticks.
function continuesCells(row, token) {
  const followsRange = row.rangeToken !== null || row.cells[0].type === 'bound';
  return isFillerBetweenCells(token) || (followsRange && token.type === 'connector');
}

function isNumerator({ cells, endToken }) {
  return cells.length === 0 && endToken?.type === 'slash';
}

// "pO2(a)/FO2(I) 373" is a ratio, but "pH 7.25 / pCO2 30" is two results.
function isDenominator(row, previousRow, tokens) {
  const { firstIndex } = row.label;
  if (tokens[firstIndex - 1]?.type !== 'slash') return false;
  const numeratorToken = tokens[firstIndex - 2];
  const followsResult = previousRow?.cells.length > 0 && previousRow.endToken === null;
  return !followsResult && !isNumber(numeratorToken) && !isUnit(numeratorToken);
}

function isListedBefore(row, nextRow, tokens) {
  const separator = tokens[nextRow.label.firstIndex - 1];
  if (row.cells.length > 0 || !separator) return false;
  return row.endToken === null
    ? separator.text === ','
    : row.endToken === separator && separator.type === 'conjunction';
}

// In "urea and glucose were 8 …", the first number is not the glucose.
function endsList({ label }, listedRows, tokens) {
  if (tokens[label.firstIndex - 1]?.type !== 'conjunction') return false;
  const hasListVerb = tokens[label.lastIndex + 1]?.type === 'listConnector';
  return hasListVerb || (listedRows.length > 1 && tokens[label.lastIndex + 1]?.type === 'connector');
}

// "pH, pCO2 and HCO3 were 7.52, 47 and 38": the last row holds one cell for each listed label.
function pairListedRows(rows, tokens) {
  let listedRows = [];
  rows.forEach((row, index) => {
    if (index > 0 && !isListedBefore(rows[index - 1], row, tokens)) listedRows = [];
    listedRows.push(row);
    const { cells } = row;
    if (listedRows.length < 2 || cells.length !== listedRows.length) {
      if (cells.length > 0 && endsList(row, listedRows, tokens)) row.cells = [AMBIGUOUS_CELL];
      return;
    }
    row.unitToken = null;
    listedRows.forEach((listedRow, cellIndex) => {
      listedRow.cells = [cells[cellIndex]];
      listedRow.isPaired = true;
    });
  });
}

/** Returns one row for each label on `line`. */
export function readLabelledRows({ tokens, delimiterCount }, report) {
  const labels = findLabels(tokens, report);
  if (labels.length === 0) return [];
  const isList = tokens.some((token) => token.type === 'listConnector');
  const rows = labels.map((label, index) =>
    readRow(label, tokens, labels[index + 1]?.firstIndex ?? tokens.length, isList),
  );
  if (rows.some((row) => row.cells.length === 0) || isList) pairListedRows(rows, tokens);
  for (const row of rows) {
    row.delimiterCount = delimiterCount;
    if (row.label.quantity !== 'BE') row.cells = removeSplitRanges(row.cells);
  }
  return rows.filter((row, index) => !isNumerator(row) && !isDenominator(row, rows[index - 1], tokens));
}
