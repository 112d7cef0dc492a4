import {
  assertValidTrack,
  encodeTrackChunks,
  jobSnapshotSchema,
} from '@furrowline/contracts';
import type { RecordBatch } from './AccountDatabase';
import { writeContents } from './jobContent';
import { assertUniqueMachineNames, insertRecords } from './recordWrites';
import type { Transaction } from './sqlStore';

export async function insertBatch(
  transaction: Transaction,
  { machines = [], fields = [], paths = [], jobs = [] }: RecordBatch,
): Promise<void> {
  await assertUniqueMachineNames(
    transaction,
    insertRecords(transaction, 'machines', machines),
  );
  insertRecords(transaction, 'fields', fields);
  insertRecords(transaction, 'paths', paths);
  insertRecords(
    transaction,
    'jobs',
    jobs.map(({ job, track }) => ({
      ...job,
      trackPointCount: track.pointCount,
    })),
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
