export function capitaliseFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `items` as "a, b and c" in the language of `t`. */
export function joinList(items, t) {
  if (items.length < 2) return items.join('');
  return t('findings.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}

/** Joins the truthy entries of `sentences` into a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}
