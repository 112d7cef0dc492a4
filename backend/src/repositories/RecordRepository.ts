/** Storage of each account's machines, fields, paths, jobs and tracks. */
export interface RecordRepository {}
