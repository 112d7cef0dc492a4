/** Row types of the tables that `0002_records` creates. */
export interface RecordTables {}
