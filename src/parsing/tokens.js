/** Returns the definition of a token. Every entry has the same fields, which keeps property access fast. */
export function createEntry({
  type,
  pattern,
  quantity,
  qualifier,
  unit,
  isFlow,
  isChange,
  containedAnalytes,
}) {
  return { type, pattern, quantity, qualifier, unit, isFlow, isChange, containedAnalytes };
}

/** Tests sticky `regex` at `index`. After a match, `regex.lastIndex` is the end of the match. */
export function matchesAt(regex, text, index) {
  regex.lastIndex = index;
  return regex.test(text);
}

/** Returns a predicate that is true for a token of one of `types`, and false for undefined. */
export function createTypeTest(...types) {
  const typeSet = new Set(types);
  return (token) => token !== undefined && typeSet.has(token.type);
}

export const isLabel = (token) => token?.type === 'label';
export const isNumber = (token) => token?.type === 'number';
export const isRange = (token) => token?.type === 'range';
export const isRangeOrBound = createTypeTest('range', 'bound');
export const isWord = (token) => token?.type === 'word';
export const isTime = (token) => token?.type === 'time';
export const isUnit = createTypeTest('unit', 'foreignUnit', 'percent');
export const isReference = createTypeTest('reference', 'referenceHeading');
export const isPunctuation = createTypeTest('punctuation', 'open', 'close', 'minus', 'sentenceEnd');

/** True for a token that fills the position of a result, whether or not it has a usable value. */
export const isCell = createTypeTest('number', 'malformedNumber', 'bound', 'placeholder');

export function areAdjacent(firstToken, secondToken) {
  return firstToken !== undefined && secondToken !== undefined && firstToken.end === secondToken.start;
}
