import { isPhCell, readCell } from './cells';
import { findLabels } from './labels';
import { createRow } from './rows';
import { pairByDefaultOrder } from './shorthandOrder';
import { createTypeTest, isCell, isLabel, isPunctuation } from './tokens';

const TWO_OR_MORE_DECIMALS = /[.,]\d\d/;
const MAX_PADDING_TOKENS = 4;

const isLegendItem = createTypeTest('label', 'word', 'otherTest', 'oxygen');
const isPadding = createTypeTest('unit', 'percent', 'flag', 'qualifier', 'minus', 'open', 'close');

function skipPadding(tokens, startIndex) {
  const maxIndex = startIndex + MAX_PADDING_TOKENS;
  let index = startIndex;
  while (index < maxIndex && (isPadding(tokens[index]) || ['*', '+'].includes(tokens[index]?.text)))
    index += 1;
  return index;
}

/**
 * Returns the indexes of the tokens that satisfy `isItem` and are joined by slashes, from `startIndex` on.
 */
function findSeriesIndexes(tokens, startIndex, isItem) {
  const indexes = [startIndex];
  for (;;) {
    const slashIndex = skipPadding(tokens, indexes.at(-1) + 1);
    if (tokens[slashIndex]?.type !== 'slash') return indexes;
    const itemIndex = skipPadding(tokens, slashIndex + 1);
    if (!isItem(tokens[itemIndex])) return indexes;
    indexes.push(itemIndex);
  }
}

function findNeighbour(tokens, startIndex, step) {
  let index = startIndex + step;
  while (isPunctuation(tokens[index])) index += step;
  return tokens[index];
}

// "Hb 7.2/8.1/9.0" and "pH 7.21/7.33/7.38" are trends of one quantity.
function isGasSeries(cells, previousToken, hasPanelName) {
  if (!isPhCell(cells[0]) || cells.every(isPhCell)) return false;
  if (isLabel(previousToken)) return previousToken.entry.quantity === 'pH' && cells.length > 2;
  const hasPhPrecision = TWO_OR_MORE_DECIMALS.test(cells[0].text);
  if (cells.length === 2) return hasPanelName && hasPhPrecision;
  return hasPhPrecision || !previousToken || (hasPanelName && !isLegendItem(previousToken));
}

function pairByLegend(cells, legend) {
  if (cells.length !== legend.length) return [];
  return legend.flatMap((label, index) => (label ? [{ label, cell: cells[index] }] : []));
}

// A pressure unit before or after the series applies to both pressures.
function createSeriesRows(pairs, token, neighbours) {
  const pressureToken = neighbours.find((neighbour) => ['kPa', 'mmHg'].includes(neighbour?.entry.unit));
  return pairs.map(({ label, cell }) => {
    const isPressure = label.quantity === 'pCO2' || label.quantity === 'pO2';
    const ownCell = cell.unitToken === pressureToken ? { ...cell, unitToken: null } : cell;
    const row = createRow(label, token, [ownCell]);
    row.unitToken = (isPressure && pressureToken) || null;
    row.isPaired = true;
    return row;
  });
}

/**
 * Returns a function that reads slash shorthand such as "7.25/30/90/13" from each line in turn, as `{ rows,
 * remainingTokens }`. A legend that includes pH sets the order for all later series; any other legend, such
 * as "Na/K/Cl", applies only to the series directly after it.
 */
export function createShorthandReader(report) {
  let gasLegend = null;

  return function readShorthand({ tokens }) {
    const rows = [];
    if (!tokens.some((token) => token.type === 'slash')) return { rows, remainingTokens: tokens };

    const labelsByToken = new Map(findLabels(tokens, report).map((label) => [label.nameToken, label]));
    const hasPanelName = tokens.some((token) => token.type === 'panelName');
    const legendsByLastToken = new Map();
    const remainingTokens = [...tokens];

    for (let index = 0; index < tokens.length; index += 1) {
      const isItem = isCell(tokens[index]) ? isCell : isLegendItem;
      if (!isItem(tokens[index])) continue;
      const indexes = findSeriesIndexes(tokens, index, isItem);
      if (indexes.length < 2) continue;
      const lastIndex = indexes.at(-1);

      if (isItem === isLegendItem) {
        const legend = indexes.map((itemIndex) => labelsByToken.get(tokens[itemIndex]));
        legendsByLastToken.set(tokens[lastIndex], legend);
        if (legend.some((label) => label?.quantity === 'pH')) gasLegend = legend;
      } else {
        const cells = indexes.map((itemIndex) => readCell(tokens, itemIndex));
        const previousToken = findNeighbour(tokens, index, -1);
        const isGas = isGasSeries(cells, previousToken, hasPanelName);
        const legend = legendsByLastToken.get(previousToken) ?? (isGas ? gasLegend : null);
        if (legend || isGas) {
          const pairs = legend ? pairByLegend(cells, legend) : pairByDefaultOrder(cells);
          const neighbours = [previousToken, findNeighbour(tokens, lastIndex, 1)];
          createSeriesRows(pairs, tokens[index], neighbours).forEach((row) => rows.push(row));
          // As a word, the first number ends the row of any label before the series.
          remainingTokens[index] = { ...tokens[index], type: 'word' };
        }
      }
      index = lastIndex;
    }
    return { rows, remainingTokens };
  };
}
