import {
  encodeTrackChunks,
  packTrackChunks,
  RESOURCES,
} from '@furrowline/contracts';
import type { Repositories } from '../../backend/src/repositories/Repositories';
import {
  appendTrack,
  saveSnapshot,
} from '../../backend/src/services/records/jobContentService';
import { createRecord } from '../../backend/src/services/records/recordService';
import type { RecordBatch } from '../../src/services/database/AccountDatabase';

/** Stores `batch` in the backend as if a device of `accountId` had uploaded it. */
export async function storeRecords(
  { records: repository }: Repositories,
  accountId: string,
  batch: Required<RecordBatch>,
): Promise<void> {
  const records = { ...batch, jobs: batch.jobs.map(({ job }) => job) };
  const scope = { repository, accountId, cursor: undefined };
  for (const resource of RESOURCES) {
    for (const record of records[resource]) {
      await createRecord(
        { ...scope, resource, id: record.id },
        { record, vectors: {} },
      );
    }
  }
  for (const { job, snapshot, track } of batch.jobs) {
    const jobScope = { ...scope, resource: 'jobs', id: job.id } as const;
    await saveSnapshot(jobScope, { revision: 1, snapshot });
    if (track.pointCount > 0) {
      await appendTrack(jobScope, packTrackChunks(encodeTrackChunks(track)));
    }
  }
}
