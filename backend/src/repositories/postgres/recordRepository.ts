import { sql, type RawBuilder } from 'kysely';
import { DatabaseError } from 'pg';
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
    ) VALUES (
      ${accountId}, ${resource}, ${record.id}, ${version}, ${uniqueKey},
      ${snapshotRevision}, ${pointCount},
      ${JSON.stringify(vectors)}, ${JSON.stringify(record)}
    ) ON CONFLICT ON CONSTRAINT records_pkey DO UPDATE SET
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
      sql`DELETE FROM job_snapshots WHERE (account_id, job_id) = (${jobKey})`,
      sql`DELETE FROM track_chunks WHERE (account_id, job_id) = (${jobKey})`,
    );
  }
  if (snapshot) {
    statements.push(sql`
      INSERT INTO job_snapshots (account_id, job_id, data)
      VALUES (${jobKey}, ${JSON.stringify(snapshot)})
      ON CONFLICT (account_id, job_id) DO UPDATE SET data = excluded.data`);
  }
  if (chunks) {
    const rows = chunks.map(
      ({ firstSequenceNumber, pointCount, bytes }) =>
        sql`(${jobKey}, ${firstSequenceNumber}, ${pointCount}, ${bytes})`,
    );
    statements.push(sql`
      INSERT INTO track_chunks (account_id, job_id, first_sequence_number, point_count, bytes)
      VALUES ${sql.join(rows)}`);
  }
  return statements;
}

export function createRecordRepository(database: Database): RecordRepository {
  return {
    createReader: accountId => createRecordReader(database, accountId),

    // One statement is atomic, takes one round trip, and holds no lock while an
    // instance computes. PostgreSQL runs the main INSERT before its unreferenced
    // WITH clauses, so the log's primary key admits one writer per version.
    async commitWrite(accountId, write) {
      const clauses = [
        buildRecordUpsert(accountId, write),
        ...buildContentStatements(accountId, write),
      ].map(
        (statement, index) => sql`${sql.id(`step_${index}`)} AS (${statement})`,
      );
      try {
        await sql`
          WITH ${sql.join(clauses)}
          INSERT INTO account_writes (account_id, version, write_id)
          VALUES (${accountId}, ${write.stored.version}, ${write.writeId})
        `.execute(database);
        return true;
      } catch (error) {
        if (
          error instanceof DatabaseError &&
          error.constraint === 'account_writes_pkey'
        ) {
          return false;
        }
        throw error;
      }
    },
  };
}
