import { areAdjacent, createTypeTest, isCell, isLabel, isNumber, isRange, isUnit } from './tokens';

const isRowContent = createTypeTest(
  ...['number', 'malformedNumber', 'bound', 'placeholder', 'range', 'unit', 'foreignUnit', 'percent', 'flag'],
  ...['reference', 'referenceHeading', 'connector', 'comparison'],
  ...['punctuation', 'sentenceEnd', 'open', 'close', 'minus'],
);

const isContinuation = (line) => line !== undefined && line.tokens.every(isRowContent);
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

// Prose that wraps as "a pCO2 of" and "68 mm Hg, and …".
function continuesSentence(line, nextLine) {
  if (!isNumber(nextLine?.tokens[0])) return false;
  const lastToken = line.tokens.at(-1);
  const isProse =
    nextLine.tokens.slice(1, 3).some((token) => token.text === ',') && nextLine.tokens.some(isLabel);
  return lastToken.type === 'connector' || (isLabel(lastToken) && isProse);
}

/** Returns `lines` with each row that is spread over several lines joined into one line. */
export function joinWrappedRows(lines) {
  const joinedLines = [];
  let index = 0;
  while (index < lines.length) {
    const line = lines[index];
    let endIndex = index + 1;
    if (isContinuation(lines[endIndex]) && line.tokens.some(isLabel)) {
      const acceptsCells = isAwaitingValue(line, joinedLines.at(-1));
      while (continuesRow(lines, endIndex, acceptsCells)) endIndex += 1;
    } else {
      while (continuesSentence(lines[endIndex - 1], lines[endIndex])) endIndex += 1;
    }
    const isWrapped = endIndex > index + 1;
    joinedLines.push(
      isWrapped
        ? { tokens: lines.slice(index, endIndex).flatMap(({ tokens }) => tokens), delimiterCount: 0 }
        : line,
    );
    index = endIndex;
  }
  return joinedLines;
}
