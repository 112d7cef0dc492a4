/** Stores a `RecordBatch`, built with dev/testing/records.ts, in the signed-in account. */
export function seedRecords(page, batch) {
  return page.evaluate(
    records => window.furrowlineDev.services.database.insertBatch(records),
    batch,
  );
}

/** Edits a stored record behind the screens. `table` is a repository's name, such as `fields`. */
export function updateRecord(page, table, id, changes) {
  return page.evaluate(
    ([name, ...args]) =>
      window.furrowlineDev.services.database[name].update(...args),
    [table, id, changes],
  );
}
