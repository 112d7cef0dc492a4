import { isRefusal } from '../api/ApiError';
import type { RecordKey } from '../database/replica/Replica';
import { buildUploadRequest } from './buildUploadRequest';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';

/** OkHttp's default limit for one host. */
const CONCURRENT_REQUEST_COUNT = 5;
const BATCH_JOB_COUNT = 100;
/** Bounds the loop for a change that the backend ignores. */
const MAX_REQUESTS_PER_JOB = 10;

/** Returns the `keys` that still wait in the outbox. */
export async function filterWaitingKeys(
  { replica }: SyncContext,
  keys: RecordKey[],
): Promise<RecordKey[]> {
  const waitingIds = new Set((await replica.listOutbox()).map(({ id }) => id));
  return keys.filter(({ id }) => waitingIds.has(id));
}

/** Sends one request for each job. Returns the accepted keys, or null after a failure that is not a refusal. */
async function sendNextRequests(
  { replica, sendRequest }: SyncContext,
  keys: RecordKey[],
): Promise<RecordKey[] | null> {
  const queue = await replica.readJobs(keys.map(({ id }) => id));
  const acceptedKeys: RecordKey[] = [];
  let hasFailed = false;

  async function drainQueue(): Promise<void> {
    while (!hasFailed && queue.length > 0) {
      const job = queue.shift()!;
      try {
        const request = await buildUploadRequest(replica, 'jobs', job);
        if (request) {
          await sendRequest(request);
          acceptedKeys.push({ resource: 'jobs', id: job.record.id });
        }
      } catch (error) {
        hasFailed ||= !isRefusal(error);
      }
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue),
  );
  return hasFailed ? null : acceptedKeys;
}

/**
 * Discards the responses, because the backend may be restored between two of
 * them: only the following pull acknowledges a write. A job that fails stays in
 * the outbox, for `uploadRecord` to handle its error.
 */
export async function uploadJobsConcurrently(
  context: SyncContext,
  keys: RecordKey[],
): Promise<void> {
  for (let start = 0; start < keys.length; start += BATCH_JOB_COUNT) {
    let batch = keys.slice(start, start + BATCH_JOB_COUNT);
    for (
      let index = 0;
      index < MAX_REQUESTS_PER_JOB && batch.length > 1;
      index++
    ) {
      const acceptedKeys = await sendNextRequests(context, batch);
      await pullChanges(context, ['jobs']);
      if (!acceptedKeys) {
        return;
      }
      batch = await filterWaitingKeys(context, acceptedKeys);
    }
  }
}
