import { sql, type Migration } from 'kysely';

export const recordsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE account_writes (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        version integer NOT NULL,
        write_id text NOT NULL,
        PRIMARY KEY (account_id, version)
      );

      -- JSON is stored as text, because jsonb refuses a NUL character in a name or note.
      CREATE TABLE records (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        resource text NOT NULL,
        id uuid NOT NULL,
        version integer NOT NULL,
        unique_key text,
        snapshot_revision integer NOT NULL,
        point_count integer NOT NULL,
        vectors text NOT NULL,
        data text NOT NULL,
        PRIMARY KEY (account_id, resource, id)
      );
      CREATE INDEX records_by_version ON records (account_id, resource, version);
      CREATE UNIQUE INDEX records_by_unique_key ON records (account_id, unique_key)
        WHERE unique_key IS NOT NULL;

      CREATE TABLE job_snapshots (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        job_id uuid NOT NULL,
        data text NOT NULL,
        PRIMARY KEY (account_id, job_id)
      );

      CREATE TABLE track_chunks (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        job_id uuid NOT NULL,
        first_sequence_number integer NOT NULL,
        point_count integer NOT NULL,
        bytes bytea NOT NULL,
        PRIMARY KEY (account_id, job_id, first_sequence_number)
      );
      -- Chunks do not compress further.
      ALTER TABLE track_chunks ALTER bytes SET STORAGE EXTERNAL;
    `.execute(database);
  },
};
