import type { Resource } from '@furrowline/contracts';

/** Row types of the tables that `0002_records` creates. */
export interface RecordTables {
  account_writes: { account_id: string; version: number; write_id: string };
  records: {
    account_id: string;
    resource: Resource;
    id: string;
    version: number;
    unique_key: string | null;
    snapshot_revision: number;
    point_count: number;
    vectors: string;
    data: string;
  };
  job_snapshots: { account_id: string; job_id: string; data: string };
  track_chunks: {
    account_id: string;
    job_id: string;
    first_sequence_number: number;
    point_count: number;
    bytes: Uint8Array;
  };
}
