import { SyncErrorCode } from '@furrowline/contracts';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type { RecordKey } from '../database/replica/Replica';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';
import {
  filterWaitingKeys,
  uploadJobsConcurrently,
} from './uploadJobsConcurrently';
import { uploadRecord } from './uploadRecord';

/** A cycle aborts after this many uploads have failed for a transient cause. */
const MAX_POSTPONED_COUNT = 10;

/** Sets refused entries aside, and appends the errors of postponed ones to `transientErrors`. */
async function uploadSequentially(
  context: SyncContext,
  keys: RecordKey[],
  transientErrors: ApiError[],
): Promise<void> {
  const { replica } = context;
  for (const key of keys) {
    try {
      await uploadRecord(context, key);
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        error.code === SyncErrorCode.unknownCursor ||
        transientErrors.length === MAX_POSTPONED_COUNT
      ) {
        throw error;
      }
      const mayReferToPostponed =
        error.code === SyncErrorCode.unknownReference &&
        transientErrors.length > 0;
      if (error.isTransient) {
        transientErrors.push(error);
        // If a pull still works, the cause may be this record alone, such as its size.
        await pullChanges(context);
      } else if (!mayReferToPostponed) {
        await replica.rejectEntry(key, error.code);
      }
    }
  }
}

async function drainOutbox(context: SyncContext): Promise<void> {
  // Listed once, so that no job precedes a record that it refers to.
  const keys = await context.replica.listOutbox();
  const parentKeys = keys.filter(({ resource }) => resource !== 'jobs');
  const jobKeys = keys.slice(parentKeys.length);
  const transientErrors: ApiError[] = [];
  await uploadSequentially(context, parentKeys, transientErrors);
  await uploadJobsConcurrently(context, jobKeys);
  await uploadSequentially(
    context,
    await filterWaitingKeys(context, jobKeys),
    transientErrors,
  );
  if (transientErrors.length > 0) {
    throw transientErrors[0];
  }
}

async function exchangeChanges(context: SyncContext): Promise<void> {
  await pullChanges(context);
  // Sealed only once the backend has answered, so that a day offline yields full chunks.
  await context.replica.sealTracks();
  await drainOutbox(context);
  await context.replica.markSynced();
}

/**
 * Pulls, then uploads. Only responses to sequential requests are applied, so each
 * cursor covers all earlier ones, and a backend that has lost any of them refuses it.
 */
export async function runSyncCycle(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, SyncErrorCode.unknownCursor)) {
      throw error;
    }
    await context.replica.resetRemoteState();
    await exchangeChanges(context);
  }
}
