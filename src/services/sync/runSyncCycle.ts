import { SyncErrorCode } from '@furrowline/contracts';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';
import { uploadRecord } from './uploadRecord';

/** A cycle gives up after this many uploads have failed for a transient cause. */
const MAX_POSTPONED_COUNT = 10;

async function drainOutbox(context: SyncContext): Promise<void> {
  const { replica } = context;
  const transientErrors: ApiError[] = [];
  for (const key of await replica.listOutbox()) {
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
 * Pulls, then uploads. Requests are sequential: each cursor then vouches for
 * every earlier response, and a backend that has lost any of them refuses it.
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
