import {
  assertValidTrack,
  encodeTrackChunks,
  jobSnapshotSchema,
} from '@furrowline/contracts';
import type { RecordBatch } from './AccountDatabase';
import { insertChunks, writeSnapshot } from './jobContent';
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
  for (const { job, snapshot, track } of jobs) {
    assertValidTrack(track);
    writeSnapshot(transaction, job.id, 1, jobSnapshotSchema.parse(snapshot));
    insertChunks(transaction, job.id, encodeTrackChunks(track));
  }
}
