import {
  areValuesEqual,
  packTrackChunks,
  recordResponseSchema,
  SyncErrorCode,
} from '@furrowline/contracts';
import type { ApiRequest } from '../../platform/ports/apiClient';
import { ApiError, hasErrorCode } from '../api/ApiError';
import type {
  RecordKey,
  Replica,
  ReplicaRecord,
} from '../database/replica/Replica';
import {
  getUploadStep,
  type UploadStep,
} from '../database/replica/replicaRecords';
import { pullChanges } from './pullChanges';
import type { SyncContext } from './syncContext';

const MAX_CONFLICT_COUNT = 3;
/** About 60 kB. A socket buffer drains without progress events, and must do so within the request timeout. */
const CHUNKS_PER_UPLOAD = 8;

async function buildRequest(
  replica: Replica,
  { resource, id }: RecordKey,
  { record, vectors }: ReplicaRecord,
  step: UploadStep,
): Promise<ApiRequest> {
  const path = `/${resource}/${id}`;
  switch (step.kind) {
    case 'create':
      return {
        method: 'POST',
        path: `/${resource}`,
        body: { record, vectors },
      };
    case 'update':
      return { method: 'PUT', path, body: { changes: step.changes, vectors } };
    case 'delete':
      return { method: 'DELETE', path };
    case 'snapshot': {
      const body = await replica.readSnapshot(id);
      return { method: 'PUT', path: `${path}/snapshot`, body };
    }
    case 'track': {
      const chunks = await replica.readChunks(id, step.from, CHUNKS_PER_UPLOAD);
      return {
        method: 'POST',
        path: `${path}/track`,
        body: packTrackChunks(chunks),
      };
    }
  }
}

/** Sends one request for `local`. Returns the record's new version, or null when nothing remains to be sent. */
async function sendNextStep(
  { replica, sendRequest }: SyncContext,
  key: RecordKey,
  local: ReplicaRecord | null,
): Promise<number | null> {
  const step = local && getUploadStep(key.resource, local);
  if (!step) {
    await replica.settleEntry(key);
    return null;
  }
  const response = recordResponseSchema.parse(
    await sendRequest(await buildRequest(replica, key, local, step)),
  );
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
    error instanceof ApiError &&
    !error.isTransient &&
    !areValuesEqual(sent, await replica.readRecord(key))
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
