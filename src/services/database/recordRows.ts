import {
  MAX_RECORD_LENGTH,
  type RecordByResource,
  type RecordVectors,
  type Resource,
} from '@furrowline/contracts';
import type { SqlRow, SqlValue } from '../../platform/ports/database';
import { RecordNotFoundError, RecordTooLargeError } from './errors';
import type { SqlReader } from './sqlStore';

export interface LocalRecord<R extends Resource = Resource> {
  record: RecordByResource[R];
  vectors: RecordVectors;
}

export const LIVE_OLDEST_FIRST =
  'deleted_at IS NULL ORDER BY created_at, rowid';

const INDEX_COLUMNS: {
  [R in Resource]: (record: RecordByResource[R]) => SqlRow;
} = {
  machines: () => ({}),
  fields: () => ({}),
  paths: path => ({ field_id: path.fieldId }),
  jobs: job => ({
    machine_id: job.machineId,
    field_id: job.fieldId,
    state: job.state,
    started_at_ms: Date.parse(job.startedAt),
    area_ha: job.areaHa,
    distance_worked_m: job.distanceWorkedM,
    duration_ms: job.durationMs,
  }),
};

/** Returns the JSON of a record or snapshot, provided that the backend accepts its size. */
export function serializeRecord(record: object): string {
  const json = JSON.stringify(record);
  if (json.length > MAX_RECORD_LENGTH) {
    throw new RecordTooLargeError(json.length);
  }
  return json;
}

export function convertRecordToRow<R extends Resource>(
  resource: R,
  { record, vectors }: LocalRecord<R>,
): SqlRow {
  return {
    id: record.id,
    created_at: record.createdAt,
    deleted_at: record.deletedAt,
    ...INDEX_COLUMNS[resource](record),
    vectors: JSON.stringify(vectors),
    data: serializeRecord(record),
  };
}

/** Runs a query whose `data` column holds JSON, and returns the parsed values. */
export async function selectJson<T>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<T[]> {
  const rows = await reader.select<{ data: string }>(sql, parameters);
  return rows.map(row => JSON.parse(row.data));
}

export function listLiveRecords<R extends Resource>(
  reader: SqlReader,
  resource: R,
): Promise<RecordByResource[R][]> {
  return selectJson(
    reader,
    `SELECT data FROM ${resource} WHERE ${LIVE_OLDEST_FIRST}`,
  );
}

export async function readLocalRecord<R extends Resource>(
  reader: SqlReader,
  resource: R,
  id: string,
): Promise<LocalRecord<R> | null> {
  const [row] = await reader.select<{ data: string; vectors: string }>(
    `SELECT data, vectors FROM ${resource} WHERE id = ?`,
    [id],
  );
  return row
    ? { record: JSON.parse(row.data), vectors: JSON.parse(row.vectors) }
    : null;
}

export async function requireLiveRecord<R extends Resource>(
  reader: SqlReader,
  resource: R,
  id: string,
): Promise<LocalRecord<R>> {
  const local = await readLocalRecord(reader, resource, id);
  if (local?.record.deletedAt !== null) {
    throw new RecordNotFoundError(resource, id);
  }
  return local;
}
