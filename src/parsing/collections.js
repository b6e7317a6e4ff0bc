/** Returns a Map from each key to its items, both in the order of `items`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the value that all `values` share, or null if they differ or there are none. */
export function getCommonValue(values) {
  return values.length > 0 && values.every((value) => value === values[0]) ? values[0] : null;
}

/** Returns the `items` that satisfy `predicate`, or all `items` if none does. */
export function preferItems(items, predicate) {
  if (items.length < 2) return items;
  const preferredItems = items.filter(predicate);
  return preferredItems.length > 0 ? preferredItems : items;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
