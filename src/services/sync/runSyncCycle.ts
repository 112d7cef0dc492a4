import { SyncErrorCode } from '@furrowline/contracts';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';
import { uploadRecord } from './uploadRecord';

/** Whether `error` concerns one record, so that the others can still be uploaded. */
function isRecordError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== SyncErrorCode.unknownCursor &&
    (error.status === 500 || !error.isTransient)
  );
}

async function drainOutbox(context: SyncContext): Promise<void> {
  const { replica } = context;
  let serverError: ApiError | null = null;
  for (const key of await replica.listOutbox()) {
    try {
      await uploadRecord(context, key);
    } catch (error) {
      if (!isRecordError(error)) {
        throw error;
      }
      if (error.isTransient) {
        serverError = error;
      } else if (
        !serverError ||
        error.code !== SyncErrorCode.unknownReference
      ) {
        // A reference to a record that is itself still waiting is not a rejection.
        await replica.rejectEntry(key, error.code);
      }
    }
  }
  if (serverError) {
    throw serverError;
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
