import { isWithinHardLimits, parseNumber } from '../gas';
import { areAdjacent, createTypeTest, isNumber, isRange, isUnit } from './tokens';

const RANGE_LIMIT = /\d+(?:[.,]\d+)?/g;
const NON_DIGIT = /\D/g;
const DIGIT = /\d/g;
// Flags and misread arrows. Any other letter on a number may be a misread digit: "1O5", "2l".
const ATTACHED_FLAG = /^(?:HH?|LL?|hh?|[Tt]|[Hh]igh|HIGH|[Ll]ow|LOW)$/;
// An arrow between a number and its unit can be recognised as any letter.
const FLAG_CHARACTERS = /^[a-z*↑↓]{1,2}$/i;

const canFollowDigits = createTypeTest(
  ...['unit', 'foreignUnit', 'percent', 'label', 'range', 'bound', 'placeholder'],
  ...['punctuation', 'sentenceEnd', 'open', 'close', 'minus', 'slash'],
);
const isText = createTypeTest('word', 'label', 'flag', 'panelName', 'qualifier', 'reference');

// In "-0,5-3-3", the result and its range have run together.
function continuesRange(tokens, index) {
  const rangeToken = tokens[index - 2];
  return (
    isRange(rangeToken) && tokens[index - 1].type === 'minus' && areAdjacent(rangeToken, tokens[index - 1])
  );
}

function hasDamagedEnd(tokens, index) {
  const nextToken = tokens[index + 1];
  if (!nextToken) return false;
  const isRangeFragment =
    nextToken.text === ']' || (nextToken.text === '-' && isDanglingHyphen(tokens, index + 1));
  // "3+" is a grade or a lower bound.
  const isGrade = nextToken.text === '+' && tokens[index].text.length === 1;
  if (isRangeFragment || isGrade) return true;
  return (
    areAdjacent(tokens[index], nextToken) &&
    !canFollowDigits(nextToken) &&
    !ATTACHED_FLAG.test(nextToken.text)
  );
}

function isDanglingHyphen(tokens, index) {
  const nextToken = tokens[index + 1];
  const isSign = areAdjacent(tokens[index], nextToken) && (isNumber(nextToken) || nextToken.type === 'range');
  return !isSign && !isText(nextToken) && nextToken?.type !== 'minus';
}

/**
 * Classifies what precedes a number: 'none', 'plus', 'minus' (certainly a sign), 'hyphen' (a sign or a
 * separator, as in "BE-3" and "BE - 3") or 'unclear' (a sign or a flag, as in "BE (-) 3").
 */
function readSign(tokens, index) {
  const signToken = tokens[index - 1];
  const previousToken = tokens[index - 2];
  if (signToken?.text === '+') return 'plus';
  if (['close', 'punctuation'].includes(signToken?.type) && previousToken?.type === 'minus') return 'unclear';
  if (signToken?.type !== 'minus') return 'none';
  if (signToken.text !== '-' || ['minus', 'slash', 'open'].includes(previousToken?.type)) return 'minus';
  return areAdjacent(signToken, tokens[index]) && !areAdjacent(previousToken, signToken) ? 'minus' : 'hyphen';
}

function findUnitToken(tokens, index) {
  const nextToken = tokens[index + 1];
  if (isUnit(nextToken)) return nextToken;
  const isFlagged = nextToken?.type === 'flag' || FLAG_CHARACTERS.test(nextToken?.text ?? '');
  return isFlagged && isUnit(tokens[index + 2]) ? tokens[index + 2] : null;
}

/**
 * Returns the cell at `tokens[index]` as `{ type, text, sign, unitToken, cellIndex }`. `text` has no sign.
 */
export function readCell(tokens, index) {
  const { type, text, cellIndex } = tokens[index];
  const isDamaged = continuesRange(tokens, index) || hasDamagedEnd(tokens, index);
  return {
    type: type === 'number' && isDamaged ? 'malformedNumber' : type,
    text,
    sign: readSign(tokens, index),
    unitToken: findUnitToken(tokens, index),
    cellIndex,
  };
}

/** The cell of a result that has several candidates. */
export const AMBIGUOUS_CELL = {
  type: 'malformedNumber',
  text: '',
  sign: 'none',
  unitToken: null,
  cellIndex: 0,
};

export function isPhCell(cell) {
  return isNumber(cell) && isWithinHardLimits({ analyte: 'pH', value: parseNumber(cell.text), unit: '' });
}

export function hasLeadingHyphen(cell) {
  return cell?.sign === 'minus' || cell?.sign === 'hyphen';
}

// Text copied from MyChart can have each character of a tick twice: 136 as "113366".
function isGaugeTick(cell, limitText) {
  const doubledDigits = limitText.replace(NON_DIGIT, '').replace(DIGIT, '$&$&');
  return (
    parseNumber(cell.text) === parseNumber(limitText) || cell.text.replace(NON_DIGIT, '') === doubledDigits
  );
}

/** Returns true if `cell` repeats a limit of `rangeToken`, which is a range or a bound. */
export function repeatsRangeLimit(cell, rangeToken) {
  return rangeToken.text.match(RANGE_LIMIT).some((limitText) => isGaugeTick(cell, limitText));
}

/** Returns `cells` without the first two neighbours that repeat the limits of `rangeToken`. */
export function removeGaugeTicks(cells, rangeToken) {
  if (!rangeToken || cells.length < 2) return cells;
  const [lowText, highText = lowText] = rangeToken.text.match(RANGE_LIMIT);
  const highIndex = cells.findIndex(
    (cell, index) => index > 0 && isGaugeTick(cells[index - 1], lowText) && isGaugeTick(cell, highText),
  );
  return highIndex < 0
    ? cells
    : cells.filter((cell, index) => index !== highIndex && index !== highIndex - 1);
}

/** Returns `cells` without unevenly spaced ranges ("35 -45"). Only for quantities that cannot be negative. */
export function removeSplitRanges(cells) {
  if (cells.length < 2) return cells;
  return cells.filter(
    (cell, index) => !(index > 0 && hasLeadingHyphen(cell)) && !hasLeadingHyphen(cells[index + 1]),
  );
}
