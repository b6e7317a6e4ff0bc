/** Returns the entries of `state` that differ by identity from `baseState`, and the keys that it lacks. */
export function diffStates(baseState, state, layout) {
  const baseEntries = new Map(layout.toEntries(baseState));
  const entries = new Map(layout.toEntries(state));
  const updatedEntries = [...entries].filter(([key, value]) => baseEntries.get(key) !== value);
  const deletedKeys = [...baseEntries.keys()].filter((key) => !entries.has(key));
  return { updatedEntries, deletedKeys, isEmpty: updatedEntries.length === 0 && deletedKeys.length === 0 };
}

export function applyDiff(state, { updatedEntries, deletedKeys }, layout) {
  const entries = new Map([...layout.toEntries(state), ...updatedEntries]);
  for (const key of deletedKeys) entries.delete(key);
  return layout.fromEntries([...entries]);
}
