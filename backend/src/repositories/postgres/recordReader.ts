import { sql } from 'kysely';
import type { RecordReader, StoredRecord } from '../RecordRepository';
import type { Database } from './Database';
import type { RecordTables } from './recordTables';

type RecordRow = RecordTables['records'];

function convertRowToRecord(row: RecordRow): StoredRecord {
  return {
    version: row.version,
    snapshotRevision: row.snapshot_revision,
    pointCount: row.point_count,
    vectors: JSON.parse(row.vectors),
    record: JSON.parse(row.data),
  };
}

export function createRecordReader(
  database: Database,
  accountId: string,
): RecordReader {
  const writes = database
    .selectFrom('account_writes')
    .select(['version', 'write_id as writeId'])
    .where('account_id', '=', accountId);
  const latestWrite = writes.orderBy('version', 'desc').limit(1);
  const records = database
    .selectFrom('records')
    .where('account_id', '=', accountId);

  return {
    findLatestWrite: () => latestWrite.executeTakeFirst(),

    findWrite: version =>
      writes.where('version', '=', version).executeTakeFirst(),

    async findRecord(resource, id) {
      const { rows } = await sql<
        RecordRow & { latestVersion: number; writeId: string }
      >`
        SELECT latest.version AS "latestVersion", "writeId", records.*
        FROM ${latestWrite} AS latest LEFT JOIN records
          ON account_id = ${accountId} AND resource = ${resource} AND id = ${id}
      `.execute(database);
      const row = rows.at(0);
      return {
        latestWrite: row && {
          version: row.latestVersion,
          writeId: row.writeId,
        },
        stored: row?.id ? convertRowToRecord(row) : undefined,
      };
    },

    async hasRecord(resource, id) {
      const row = await records
        .select('id')
        .where(({ and }) => and({ resource, id }))
        .executeTakeFirst();
      return row !== undefined;
    },

    async findIdByUniqueKey(uniqueKey) {
      const row = await records
        .select('id')
        .where('unique_key', '=', uniqueKey)
        .executeTakeFirst();
      return row?.id;
    },

    async listChanges(resource, range) {
      const byteOffset = sql<number>`sum(octet_length(data))
        OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - octet_length(data)`;
      const nextVersion = sql<
        number | null
      >`lead(version) OVER (ORDER BY version)`;
      const candidates = records
        .selectAll()
        .select([byteOffset.as('byte_offset'), nextVersion.as('next_version')])
        .where('resource', '=', resource)
        .where('version', '>', range.sinceVersion)
        .where('version', '<=', range.untilVersion)
        .orderBy('version')
        .limit(range.maxRecordCount);
      const rows = await database
        .selectFrom(candidates.as('candidates'))
        .selectAll()
        .where('byte_offset', '<', range.targetByteCount)
        .orderBy('version')
        .execute();
      return {
        changes: rows.map(convertRowToRecord),
        hasMore: Boolean(rows.at(-1)?.next_version),
      };
    },

    async findSnapshot(jobId) {
      const row = await database
        .selectFrom('job_snapshots')
        .select('data')
        .where('account_id', '=', accountId)
        .where('job_id', '=', jobId)
        .executeTakeFirst();
      return row && JSON.parse(row.data);
    },

    listChunks: (jobId, from, limit) =>
      database
        .selectFrom('track_chunks')
        .select([
          'first_sequence_number as firstSequenceNumber',
          'point_count as pointCount',
          'bytes',
        ])
        .where('account_id', '=', accountId)
        .where('job_id', '=', jobId)
        .where(sql`first_sequence_number + point_count`, '>', from)
        .orderBy('first_sequence_number')
        .limit(limit)
        .execute(),
  };
}
