import {
  assertValidTrack,
  encodeTrackChunks,
  jobSnapshotSchema,
} from '@furrowline/contracts';
import type { InsertOptions, RecordBatch } from './AccountDatabase';
import { writeContents } from './jobContent';
import { assertUniqueMachineNames, insertRecords } from './recordWrites';
import type { Transaction } from './sqlStore';

export async function insertBatch(
  transaction: Transaction,
  { machines = [], fields = [], paths = [], jobs = [] }: RecordBatch,
  options?: InsertOptions,
): Promise<void> {
  await assertUniqueMachineNames(
    transaction,
    insertRecords(transaction, 'machines', machines, options),
  );
  insertRecords(transaction, 'fields', fields, options);
  insertRecords(transaction, 'paths', paths, options);
  insertRecords(
    transaction,
    'jobs',
    jobs.map(({ job, track }) => ({
      ...job,
      trackPointCount: track.pointCount,
    })),
    options,
  );
  jobs.forEach(({ track }) => assertValidTrack(track));
  writeContents(
    transaction,
    jobs.map(({ job, snapshot, track }) => ({
      jobId: job.id,
      snapshot: { revision: 1, snapshot: jobSnapshotSchema.parse(snapshot) },
      chunks: encodeTrackChunks(track),
    })),
  );
}
