// A layout presents a store's state as keyed entries, so that each entry is validated and merged on its own.

/** State of the form `{ [listName]: [{ id, … }] }`. */
export function createListLayout(listName, recordSchema) {
  return {
    toEntries: (state) => state[listName].map((record) => [record?.id, record]),
    fromEntries: (entries) => ({ [listName]: entries.map(([, record]) => record) }),
    isValidEntry: ([, record]) => recordSchema.safeParse(record).success,
  };
}

/** State with one property per key of `fieldSchemas`. A missing field takes its value from `createDefaults()`. */
export function createFieldLayout(fieldSchemas, createDefaults) {
  return {
    toEntries: (state) =>
      Object.keys(fieldSchemas)
        .filter((name) => name in state)
        .map((name) => [name, state[name]]),
    fromEntries: (entries) => ({ ...createDefaults(), ...Object.fromEntries(entries) }),
    isValidEntry: ([name, value]) => fieldSchemas[name].safeParse(value).success,
  };
}
