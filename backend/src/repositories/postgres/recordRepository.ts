import { sql, type RawBuilder } from 'kysely';
import type { RecordRepository, RecordWrite } from '../RecordRepository';
import type { Database } from './Database';
import { createRecordReader } from './recordReader';

type Statement = RawBuilder<unknown>;

function buildRecordUpsert(
  accountId: string,
  { resource, stored, uniqueKey }: RecordWrite,
): Statement {
  const { record, vectors, version, snapshotRevision, pointCount } = stored;
  return sql`
    INSERT INTO records (
      account_id, resource, id, version, unique_key,
      snapshot_revision, point_count, vectors, data
    ) SELECT
      ${accountId}, ${resource}, ${record.id}, ${version}, ${uniqueKey},
      ${snapshotRevision}, ${pointCount},
      ${JSON.stringify(vectors)}, ${JSON.stringify(record)}
    FROM log_entry
    ON CONFLICT ON CONSTRAINT records_pkey DO UPDATE SET
      version = excluded.version,
      unique_key = excluded.unique_key,
      snapshot_revision = excluded.snapshot_revision,
      point_count = excluded.point_count,
      vectors = excluded.vectors,
      data = excluded.data`;
}

function buildContentStatements(
  accountId: string,
  { resource, stored, snapshot, chunks }: RecordWrite,
): Statement[] {
  const jobKey = sql.join([accountId, stored.record.id]);
  const statements: Statement[] = [];
  if (resource === 'jobs' && stored.record.deletedAt !== null) {
    statements.push(
      sql`DELETE FROM job_snapshots USING log_entry WHERE (account_id, job_id) = (${jobKey})`,
      sql`DELETE FROM track_chunks USING log_entry WHERE (account_id, job_id) = (${jobKey})`,
    );
  }
  if (snapshot) {
    statements.push(sql`
      INSERT INTO job_snapshots (account_id, job_id, data)
      SELECT ${jobKey}, ${JSON.stringify(snapshot)} FROM log_entry
      ON CONFLICT (account_id, job_id) DO UPDATE SET data = excluded.data`);
  }
  if (chunks) {
    const rows = chunks.map(
      ({ firstSequenceNumber, pointCount, bytes }) =>
        sql`(${firstSequenceNumber}::integer, ${pointCount}::integer, ${bytes}::bytea)`,
    );
    statements.push(sql`
      INSERT INTO track_chunks (account_id, job_id, first_sequence_number, point_count, bytes)
      SELECT ${jobKey}, chunk.*
      FROM log_entry, (VALUES ${sql.join(rows)}) AS chunk`);
  }
  return statements;
}

export function createRecordRepository(database: Database): RecordRepository {
  return {
    createReader: accountId => createRecordReader(database, accountId),

    // One statement is atomic, takes one round trip, and holds no lock while an
    // instance computes. Each step joins `log_entry`, which has a row for only
    // one writer per version.
    async commitWrite(accountId, write) {
      const clauses = [
        buildRecordUpsert(accountId, write),
        ...buildContentStatements(accountId, write),
      ].map(
        (statement, index) => sql`${sql.id(`step_${index}`)} AS (${statement})`,
      );
      const { rows } = await sql`
        WITH log_entry AS (
          INSERT INTO account_writes (account_id, version, write_id)
          VALUES (${accountId}, ${write.stored.version}, ${write.writeId})
          ON CONFLICT ON CONSTRAINT account_writes_pkey DO NOTHING
          RETURNING write_id
        ), ${sql.join(clauses)}
        SELECT write_id FROM log_entry
      `.execute(database);
      return rows.length > 0;
    },
  };
}
