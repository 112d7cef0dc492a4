// The steps that every read and write of one record shares.
import { randomBytes } from 'node:crypto';
import {
  normalizeMachineName,
  SyncErrorCode,
  type AccountRecord,
  type RecordResponse,
  type Resource,
} from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import type {
  JobContent,
  RecordReader,
  RecordRepository,
  StoredRecord,
} from '../../repositories/RecordRepository';
import { formatCursor, verifyCursor } from './writeLog';

export const TARGET_PAGE_BYTE_COUNT = 512 * 1024;

export interface AccountScope {
  repository: RecordRepository;
  accountId: string;
  /** The latest cursor that the caller has received. */
  cursor: string | undefined;
}

export interface RecordScope extends AccountScope {
  resource: Resource;
  id: string;
}

export type RecordState = Omit<StoredRecord, 'version'> & JobContent;

export function requireRecord<T>(
  { resource, id }: RecordScope,
  value: T | undefined,
): T {
  if (value === undefined) {
    const message = `${resource} has no record with id ${id}`;
    throw new HttpError(404, 'record_not_found', message);
  }
  return value;
}

/** A live machine holds its normalised name, as JSON because a text column refuses NUL. */
function getUniqueKey(record: AccountRecord): string | null {
  return 'terminalId' in record && record.deletedAt === null
    ? JSON.stringify(normalizeMachineName(record.name))
    : null;
}

async function assertUniqueName(
  reader: RecordReader,
  record: AccountRecord,
): Promise<void> {
  const uniqueKey = getUniqueKey(record);
  const holderId = uniqueKey && (await reader.findIdByUniqueKey(uniqueKey));
  if (holderId && holderId !== record.id) {
    const message = `name ${uniqueKey} belongs to machine ${holderId}`;
    throw new HttpError(409, SyncErrorCode.duplicateName, message);
  }
}

export async function readRecord(scope: RecordScope): Promise<RecordResponse> {
  const reader = scope.repository.createReader(scope.accountId);
  const { stored, latestWrite } = await reader.findRecord(
    scope.resource,
    scope.id,
  );
  await verifyCursor(reader, latestWrite, scope.cursor);
  return {
    ...requireRecord(scope, stored),
    cursor: formatCursor(requireRecord(scope, latestWrite)),
  };
}

/**
 * Stores the state that `computeState` returns as the account's next version,
 * and starts over when another request takes that version first. Nothing is
 * written when `computeState` returns `current`, or when the record is deleted.
 */
export async function writeRecord(
  scope: RecordScope,
  computeState: (
    current: StoredRecord | undefined,
    reader: RecordReader,
  ) => Promise<RecordState> | RecordState,
): Promise<RecordResponse> {
  const { repository, accountId, cursor, resource, id } = scope;
  const reader = repository.createReader(accountId);
  const { stored: current, latestWrite } = await reader.findRecord(
    resource,
    id,
  );
  await verifyCursor(reader, latestWrite, cursor);
  const state: RecordState = current?.record.deletedAt
    ? current
    : await computeState(current, reader);
  if (current && latestWrite && state === current) {
    return { ...current, cursor: formatCursor(latestWrite) };
  }

  await assertUniqueName(reader, state.record);
  const version = (latestWrite?.version ?? 0) + 1;
  const writeId = randomBytes(8).toString('hex');
  const { snapshot, chunks, ...stored } = { ...state, version };
  const uniqueKey = getUniqueKey(state.record);
  const write = { resource, stored, writeId, uniqueKey, snapshot, chunks };
  return (await repository.commitWrite(accountId, write))
    ? { ...stored, cursor: formatCursor({ version, writeId }) }
    : writeRecord(scope, computeState);
}
