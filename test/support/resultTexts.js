const BROKEN_TEXT = /NaN|undefined|null|Infinity|\{\{|\[object|[a-z]\.[a-z]|\(\)| [.,]|\bas? {2}/;
const CITATION_KEYS = ['citation', 'sourceRef', 'sources'];

/** Returns every string nested in `value`, except citations. */
export function collectTexts(value, texts = []) {
  if (typeof value === 'string') texts.push(value);
  else if (typeof value === 'object') {
    for (const key in value) if (!CITATION_KEYS.includes(key)) collectTexts(value[key], texts);
  }
  return texts;
}

/** Returns the values of every property called `name` nested in `value`, flattened. */
export function collectProperty(value, name) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === name ? child : collectProperty(child, name),
  );
}

/** Returns the texts in `value` that show a raw key, an unfilled placeholder or a non-number. */
export function findBrokenTexts(value) {
  return [...new Set(collectTexts(value))].filter((text) => BROKEN_TEXT.test(text));
}
