/** Stores a `RecordBatch`, built with dev/testing/records.ts, in the signed-in account. */
export function seedRecords(page, batch) {
  return page.evaluate(
    records => window.furrowlineDev.services.database.insertBatch(records),
    batch,
  );
}
