import type { EncodedJobContent } from './AccountDatabase';
import { encodeUnsealedPoints, listUnsealedJobIds } from './jobContent';
import type { Transaction } from './sqlStore';

/** Bounds the memory of one call, since a snapshot can run to megabytes. */
const MAX_SNAPSHOT_LENGTH = 256 * 1024;
const JOB_CONDITION = 'job_id IN (SELECT value FROM json_each(?))';

export async function readJobContents(
  transaction: Transaction,
  jobIds: string[],
): Promise<EncodedJobContent[]> {
  const parameters = [JSON.stringify(jobIds)];
  const [snapshotRows, chunkRows, unsealedJobIds] = await Promise.all([
    transaction.select<{ job_id: string; data: string }>(
      `SELECT job_id, data FROM job_snapshots
       WHERE ${JOB_CONDITION} AND length(data) <= ${MAX_SNAPSHOT_LENGTH}`,
      parameters,
    ),
    transaction.select<
      { job_id: string } & EncodedJobContent['chunks'][number]
    >(
      `SELECT job_id, point_count AS pointCount, bytes FROM track_chunks
       WHERE ${JOB_CONDITION} ORDER BY job_id, first_sequence_number`,
      parameters,
    ),
    listUnsealedJobIds(transaction),
  ]);
  for (const jobId of unsealedJobIds.filter(id => jobIds.includes(id))) {
    for (const chunk of await encodeUnsealedPoints(transaction, jobId)) {
      chunkRows.push({ job_id: jobId, ...chunk });
    }
  }
  return jobIds.map(jobId => {
    const snapshotRow = snapshotRows.find(row => row.job_id === jobId);
    return {
      snapshot: snapshotRow && JSON.parse(snapshotRow.data),
      chunks: chunkRows.filter(row => row.job_id === jobId),
    };
  });
}
