import { AMBIGUOUS_CELL } from './cells';
import { createTypeTest, isCell, isNumber, isUnit } from './tokens';

const VARIANT_QUALIFIERS = ['standard', 'corrected'];
const CLAUSE_BOUNDARY = /^(?:[,;.()]|and|but|which|og|men|som)$/i;

const disqualifiesNumber = createTypeTest('modifier', 'target', 'dose', 'route', 'pastTime');
const isOtherUnit = createTypeTest('foreignUnit', 'percent');

// "HCO3 18 standard", "bicarb 50 IV". A word that does not end the clause belongs to what follows it.
function findTrailingWord(tokens, resultIndex) {
  const wordIndex = resultIndex + (isUnit(tokens[resultIndex + 1]) ? 2 : 1);
  const nextToken = tokens[wordIndex + 1];
  return !nextToken || CLAUSE_BOUNDARY.test(nextToken.text) ? tokens[wordIndex] : undefined;
}

// "Lactate 5.2 down to 1.9", "K 6.8 on arrival, repeat was 4.2".
function hasLaterValue(tokens, resultIndex, endIndex) {
  for (let index = resultIndex + 1; index < endIndex && !isCell(tokens[index]); index += 1) {
    if (!tokens[index].entry.isChange) continue;
    const previousToken = tokens[index - 1];
    // In "lactate 5.2, CRP now 40", the second number has its own label.
    const sharesLabel =
      isCell(previousToken) || isUnit(previousToken) || CLAUSE_BOUNDARY.test(previousToken.text);
    const numberIndex = index + (tokens[index + 1]?.type === 'connector' ? 2 : 1);
    return sharesLabel && isNumber(tokens[numberIndex]) && !isOtherUnit(tokens[numberIndex + 1]);
  }
  return false;
}

/**
 * Applies to `row` what the words after its only cell say about that cell. `resultIndex` is the index of the
 * cell in `tokens`, and `endIndex` that of the next label.
 */
export function applyRemarks(row, tokens, resultIndex, endIndex) {
  const wordToken = row.endToken ? findTrailingWord(tokens, resultIndex) : undefined;
  if (disqualifiesNumber(wordToken) || hasLaterValue(tokens, resultIndex, endIndex)) {
    row.cells = [AMBIGUOUS_CELL];
  } else if (VARIANT_QUALIFIERS.includes(wordToken?.entry.qualifier)) {
    row.label.qualifiers.push(wordToken.entry.qualifier);
  }
}
