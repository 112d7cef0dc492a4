import type { RecordRepository } from '../../../backend/src/repositories/RecordRepository';

/** The records of one account. Any structured-cloneable value is allowed. */
export interface AccountRecords {}

export function createRecordRepository(
  _recordsByAccountId: Map<string, AccountRecords>,
): RecordRepository {
  return {};
}
