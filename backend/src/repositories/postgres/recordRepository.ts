import type { RecordRepository, RecordWriter } from '../RecordRepository';
import type { Database } from './Database';
import { createRecordReader } from './recordReader';

function createRecordWriter(
  database: Database,
  accountId: string,
): RecordWriter {
  return {
    async saveRecord({ resource, stored, writeId, uniqueKey }) {
      const { version, record } = stored;
      await database
        .with('logged_write', query =>
          query
            .insertInto('account_writes')
            .values({ account_id: accountId, version, write_id: writeId }),
        )
        .insertInto('records')
        .values({
          account_id: accountId,
          resource,
          id: record.id,
          version,
          unique_key: uniqueKey,
          snapshot_revision: stored.snapshotRevision,
          point_count: stored.pointCount,
          vectors: JSON.stringify(stored.vectors),
          data: JSON.stringify(record),
        })
        .onConflict(conflict =>
          conflict.constraint('records_pkey').doUpdateSet(({ ref }) => ({
            version: ref('excluded.version'),
            unique_key: ref('excluded.unique_key'),
            snapshot_revision: ref('excluded.snapshot_revision'),
            point_count: ref('excluded.point_count'),
            vectors: ref('excluded.vectors'),
            data: ref('excluded.data'),
          })),
        )
        .execute();
    },

    async saveSnapshot(jobId, snapshot) {
      const data = JSON.stringify(snapshot);
      await database
        .insertInto('job_snapshots')
        .values({ account_id: accountId, job_id: jobId, data })
        .onConflict(conflict =>
          conflict
            .constraint('job_snapshots_pkey')
            .doUpdateSet(({ ref }) => ({ data: ref('excluded.data') })),
        )
        .execute();
    },

    async insertChunks(jobId, chunks) {
      const rows = chunks.map(chunk => ({
        account_id: accountId,
        job_id: jobId,
        first_sequence_number: chunk.firstSequenceNumber,
        point_count: chunk.pointCount,
        bytes: chunk.bytes,
      }));
      await database.insertInto('track_chunks').values(rows).execute();
    },

    async deleteJobContent(jobId) {
      for (const table of ['job_snapshots', 'track_chunks'] as const) {
        await database
          .deleteFrom(table)
          .where('account_id', '=', accountId)
          .where('job_id', '=', jobId)
          .execute();
      }
    },
  };
}

export function createRecordRepository(database: Database): RecordRepository {
  return {
    createReader: accountId => createRecordReader(database, accountId),

    runTransaction: (accountId, task) =>
      database.transaction().execute(async transaction => {
        await transaction
          .selectFrom('accounts')
          .select('account_id')
          .where('account_id', '=', accountId)
          .forNoKeyUpdate()
          .execute();
        return task({
          ...createRecordReader(transaction, accountId),
          ...createRecordWriter(transaction, accountId),
        });
      }),
  };
}
