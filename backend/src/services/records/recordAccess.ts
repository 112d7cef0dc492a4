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
  RecordRepository,
  RecordTransaction,
  StoredRecord,
} from '../../repositories/RecordRepository';
import { formatCursor, verifyCursor } from './writeLog';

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

export type RecordState = Omit<StoredRecord, 'version'>;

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
function getUniqueKey(record: AccountRecord | undefined): string | null {
  return record && 'terminalId' in record && record.deletedAt === null
    ? JSON.stringify(normalizeMachineName(record.name))
    : null;
}

export async function readRecord(scope: RecordScope): Promise<RecordResponse> {
  const reader = scope.repository.createReader(scope.accountId);
  // Read before the log, so that the returned cursor covers it.
  const stored = await reader.findRecord(scope.resource, scope.id);
  const latestWrite = await verifyCursor(reader, scope.cursor);
  return {
    ...requireRecord(scope, stored),
    cursor: formatCursor(requireRecord(scope, latestWrite)),
  };
}

/**
 * Stores the state that `computeState` returns as the account's next version.
 * Nothing is written when it returns `current`, or when the record is deleted.
 */
export function writeRecord(
  scope: RecordScope,
  computeState: (
    current: StoredRecord | undefined,
    transaction: RecordTransaction,
  ) => Promise<RecordState>,
): Promise<RecordResponse> {
  const { repository, accountId, cursor, resource, id } = scope;
  return repository.runTransaction(accountId, async transaction => {
    const latestWrite = await verifyCursor(transaction, cursor);
    const current = await transaction.findRecord(resource, id);
    const state = current?.record.deletedAt
      ? current
      : await computeState(current, transaction);
    if (current && latestWrite && state === current) {
      return { ...current, cursor: formatCursor(latestWrite) };
    }

    const uniqueKey = getUniqueKey(state.record);
    if (
      uniqueKey !== null &&
      uniqueKey !== getUniqueKey(current?.record) &&
      (await transaction.hasUniqueKey(uniqueKey))
    ) {
      const message = `name ${uniqueKey} belongs to another machine of the account`;
      throw new HttpError(409, SyncErrorCode.duplicateName, message);
    }
    const version = (latestWrite?.version ?? 0) + 1;
    const writeId = randomBytes(8).toString('hex');
    const stored = { ...state, version };
    await transaction.saveRecord({ resource, stored, writeId, uniqueKey });
    return { ...stored, cursor: formatCursor({ version, writeId }) };
  });
}
