import type { RecordRepository } from '../RecordRepository';
import type { Database } from './Database';

export function createRecordRepository(_database: Database): RecordRepository {
  return {};
}
