/** Returns a predicate that is true for a token of one of `types`, and false for undefined. */
export function createTypeTest(...types) {
  const typeSet = new Set(types);
  return (token) => token !== undefined && typeSet.has(token.type);
}

export const isLabel = createTypeTest('label');
export const isNumber = createTypeTest('number');
export const isRange = createTypeTest('range');
export const isTime = createTypeTest('time');
export const isUnit = createTypeTest('unit', 'foreignUnit', 'percent');
export const isReference = createTypeTest('reference', 'referenceHeading');
export const isPunctuation = createTypeTest('punctuation', 'open', 'close', 'minus', 'sentenceEnd');

/** True for a token that fills the position of a result, whether or not it has a usable value. */
export const isCell = createTypeTest('number', 'malformedNumber', 'bound', 'placeholder');

export function areAdjacent(firstToken, secondToken) {
  return firstToken !== undefined && secondToken !== undefined && firstToken.end === secondToken.start;
}
