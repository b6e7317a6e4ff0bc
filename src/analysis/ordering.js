/** Returns `items` with those that satisfy `predicate` first. The order within each part is kept. */
export function moveToFront(items, predicate) {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}
