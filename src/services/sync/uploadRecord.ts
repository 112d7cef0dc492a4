import {
  areValuesEqual,
  recordResponseSchema,
  SyncErrorCode,
} from '@furrowline/contracts';
import { hasErrorCode, isRefusal, type ApiError } from '../api/ApiError';
import type {
  RecordKey,
  Replica,
  ReplicaRecord,
} from '../database/replica/Replica';
import { buildUploadRequest } from './buildUploadRequest';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';

const MAX_CONFLICT_COUNT = 3;

/** Sends one request for `local`. Returns the record's new version, or null when nothing remains to be sent. */
async function sendNextStep(
  { replica, sendRequest }: SyncContext,
  key: RecordKey,
  local: ReplicaRecord | null,
): Promise<number | null> {
  const request =
    local && (await buildUploadRequest(replica, key.resource, local));
  if (!request) {
    await replica.settleEntry(key);
    return null;
  }
  const response = recordResponseSchema.parse(await sendRequest(request));
  const isSettled = await replica.applyResponse(key.resource, response);
  return isSettled ? null : response.version;
}

/** Returns false when the rest of the upload must wait for other outbox entries. */
async function resolveConflict(
  context: SyncContext,
  key: RecordKey,
  error: ApiError,
): Promise<boolean> {
  // Merging the other side's change settles a conflict over geometry.
  await pullChanges(context);
  const interim =
    error.code === SyncErrorCode.duplicateName
      ? await context.replica.resolveNameConflict(key.id)
      : null;
  if (interim) {
    await sendNextStep(context, key, interim);
  }
  return interim === null;
}

function isConflict(error: unknown): error is ApiError {
  return (
    hasErrorCode(error, SyncErrorCode.duplicateName) ||
    hasErrorCode(error, SyncErrorCode.geometryConflict)
  );
}

/** Whether `error` refuses a state of the record that an edit has since replaced. */
async function isObsoleteRefusal(
  replica: Replica,
  key: RecordKey,
  sent: ReplicaRecord | null,
  error: unknown,
): Promise<boolean> {
  return (
    isRefusal(error) && !areValuesEqual(sent, await replica.readRecord(key))
  );
}

/** Sends requests until the backend holds all that this device does of one record. */
export async function uploadRecord(
  context: SyncContext,
  key: RecordKey,
): Promise<void> {
  const { replica } = context;
  let previousVersion = 0;
  let conflictCount = 0;
  for (;;) {
    const local = await replica.readRecord(key);
    try {
      const version = await sendNextStep(context, key, local);
      if (version === null) {
        return;
      }
      if (version === previousVersion) {
        throw new Error(
          `Backend ignored a change of ${key.resource}/${key.id}`,
        );
      }
      previousVersion = version;
    } catch (error) {
      if (isConflict(error) && ++conflictCount <= MAX_CONFLICT_COUNT) {
        if (!(await resolveConflict(context, key, error))) {
          return;
        }
      } else if (!(await isObsoleteRefusal(replica, key, local, error))) {
        throw error;
      }
    }
  }
}
