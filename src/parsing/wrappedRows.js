import { repeatsRangeLimit } from './cells';
import {
  areAdjacent,
  createTypeTest,
  isCell,
  isLabel,
  isNumber,
  isRange,
  isRangeOrBound,
  isReference,
  isUnit,
} from './tokens';

// No printed row ends with one of these words.
const PROSE_CONNECTOR = /^(?:of|is|was|på|er|var)$/i;

const isRowContent = createTypeTest(
  ...['number', 'malformedNumber', 'bound', 'placeholder', 'range', 'unit', 'foreignUnit', 'percent', 'flag'],
  ...['reference', 'referenceHeading', 'connector', 'comparison'],
  ...['punctuation', 'sentenceEnd', 'open', 'close', 'minus'],
);

const isContinuation = (line) => line !== undefined && line.tokens.every(isRowContent);
const isListSeparator = (token) => token.type === 'conjunction' || token.text === ',';
const hasData = (token) => isCell(token) || isRange(token) || isUnit(token);
const isBareLabelLine = (line) =>
  line !== undefined && line.tokens.some(isLabel) && !line.tokens.some(hasData);

function isAwaitingValue(line, previousLine) {
  const { tokens } = line;
  const labelIndex = tokens.findLastIndex(isLabel);
  const tail = tokens.slice(labelIndex + 1);
  const hasAttachedRange = tail[0]?.type === 'bound' && areAdjacent(tokens[labelIndex], tail[0]);
  if (tail.slice(hasAttachedRange ? 1 : 0).some(isCell)) return false;

  // An analyser prints the result before the unit and the bracketed range, so this row has lost its result.
  const unitIndex = tail.findIndex(isUnit);
  const hasBareUnit = unitIndex >= 0 && !['open', 'range', 'bound'].includes(tail[unitIndex - 1]?.type);
  if (hasBareUnit || (tail.some(isRange) && tail.some((token) => token.text === '['))) return false;

  // Labels that are stacked, or side by side, are listed apart from their numbers.
  const { quantity } = tokens[labelIndex].entry;
  const hasOtherLabel = tokens.some((token) => isLabel(token) && token.entry.quantity !== quantity);
  return !(isBareLabelLine(line) && (hasOtherLabel || isBareLabelLine(previousLine)));
}

function continuesRow(lines, index, acceptsCells) {
  if (!isContinuation(lines[index])) return false;
  const { tokens } = lines[index];
  if (tokens.some(isCell)) return acceptsCells;
  return tokens.some(hasData) || isContinuation(lines[index + 1]);
}

/**
 * Returns true if `lines` are the rest of exactly one result card: "Normal range: …", then the result and
 * any gauge ticks. A second range belongs to a card whose label is lost.
 */
function isSingleCard(lines) {
  if (!isReference(lines[0]?.tokens[0]) || lines[0].tokens.some(isNumber)) return false;
  const rangeToken = lines[0].tokens.find(isRangeOrBound);
  const otherTokens = lines.slice(1).flatMap(({ tokens }) => tokens);
  if (!rangeToken || otherTokens.some(isReference) || otherTokens.some(isRangeOrBound)) return false;
  const numbers = otherTokens.filter(isNumber);
  // A lone number that equals a limit may be the only gauge tick that was recognised.
  return numbers.length !== 1 || !repeatsRangeLimit(numbers[0], rangeToken);
}

/** Returns the index after the last line of the row whose label is on `lines[index]`. */
function findRowEnd(lines, index, previousLine, isRecognised) {
  let endIndex = index + 1;
  if (!isContinuation(lines[endIndex]) || !lines[index].tokens.some(isLabel)) return endIndex;
  const acceptsCells = isAwaitingValue(lines[index], previousLine);
  while (continuesRow(lines, endIndex, acceptsCells)) endIndex += 1;
  return !isRecognised || isSingleCard(lines.slice(index + 1, endIndex)) ? endIndex : index + 1;
}

// Prose that wraps as "a pCO2 of" and "68 mm Hg, and …".
function continuesSentence(line, nextLine, isRecognised) {
  if (!isNumber(nextLine?.tokens[0])) return false;
  const lastToken = line.tokens.at(-1);
  if (isRecognised) return PROSE_CONNECTOR.test(lastToken.text) && !nextLine.tokens.every(hasData);
  if (!isLabel(lastToken)) return lastToken.type === 'connector';
  return nextLine.tokens.slice(1, 3).some(isListSeparator) && nextLine.tokens.some(isLabel);
}

function findSentenceEnd(lines, index, isRecognised) {
  let endIndex = index + 1;
  while (continuesSentence(lines[endIndex - 1], lines[endIndex], isRecognised)) endIndex += 1;
  return endIndex;
}

function joinLines(lines) {
  return lines.length === 1 ? lines[0] : { tokens: lines.flatMap(({ tokens }) => tokens), delimiterCount: 0 };
}

/**
 * Returns `lines` with each row that is spread over several lines joined into one line. If `isRecognised`,
 * a number under a label may belong to a row whose label is lost, so only result cards and sentences that
 * break after a word such as "of" are joined.
 */
export function joinWrappedRows(lines, { isRecognised }) {
  const joinedLines = [];
  let index = 0;
  while (index < lines.length) {
    const rowEndIndex = findRowEnd(lines, index, joinedLines.at(-1), isRecognised);
    const endIndex = rowEndIndex > index + 1 ? rowEndIndex : findSentenceEnd(lines, index, isRecognised);
    joinedLines.push(joinLines(lines.slice(index, endIndex)));
    index = endIndex;
  }
  return joinedLines;
}
