export function createRecord(fields, { device }) {
  const now = new Date().toISOString();
  return { id: device.createId(), createdAt: now, updatedAt: now, ...fields };
}

/** Returns `records` with `changes` and a new `updatedAt` applied to those whose id is in `ids`. */
export function updateRecords(records, ids, changes) {
  const updatedAt = new Date().toISOString();
  return records.map((record) => (ids.includes(record.id) ? { ...record, ...changes, updatedAt } : record));
}

export function deleteRecord(records, id) {
  return records.filter((record) => record.id !== id);
}
