// A record is the JSON in `data`. The other columns index it, or hold its sync
// state. `data` comes last, so that reading them never touches its overflow pages.
function defineRecordTable(name: string, indexColumns: string[] = []): string {
  const columns = [
    'id TEXT PRIMARY KEY',
    'created_at TEXT NOT NULL',
    'deleted_at TEXT',
    ...indexColumns,
    'version INTEGER',
    'remote_state TEXT',
    'vectors TEXT NOT NULL',
    'data TEXT NOT NULL',
  ];
  return `CREATE TABLE ${name} (${columns.join(', ')})`;
}

export const initialSchema = [
  defineRecordTable('machines'),
  defineRecordTable('fields'),
  'CREATE INDEX fields_by_creation ON fields (deleted_at, created_at)',
  defineRecordTable('paths', ['field_id TEXT NOT NULL']),
  'CREATE INDEX paths_by_field ON paths (deleted_at, field_id, created_at)',
  defineRecordTable('jobs', [
    'machine_id TEXT NOT NULL',
    'field_id TEXT NOT NULL',
    'state TEXT NOT NULL',
    'started_at_ms INTEGER NOT NULL',
    'area_ha REAL NOT NULL',
    'distance_worked_m REAL NOT NULL',
    'duration_ms REAL NOT NULL',
  ]),
  // Covers History's filters and totals.
  `CREATE INDEX jobs_by_start ON jobs (
    deleted_at, started_at_ms, id, machine_id, field_id, state,
    area_ha, distance_worked_m, duration_ms
  )`,
  `CREATE TABLE job_snapshots (
    job_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    data TEXT NOT NULL
  )`,
  `CREATE TABLE track_chunks (
    job_id TEXT NOT NULL,
    first_sequence_number INTEGER NOT NULL,
    point_count INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (job_id, first_sequence_number)
  )`,
  // Points not yet sealed into a chunk, each with the job's metrics at that point.
  `CREATE TABLE track_points (
    job_id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    t REAL NOT NULL,
    cross_track_cm REAL NOT NULL,
    pass_number INTEGER NOT NULL,
    flags INTEGER NOT NULL,
    metrics TEXT NOT NULL,
    PRIMARY KEY (job_id, sequence_number)
  ) WITHOUT ROWID`,
  // SQLite takes a bare column from the row that holds the maximum.
  `CREATE VIEW unsealed_metrics AS
    SELECT job_id, metrics, max(sequence_number) FROM track_points GROUP BY job_id`,
  `CREATE TABLE recording_points (
    id INTEGER PRIMARY KEY,
    recording_key TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  )`,
  'CREATE TABLE local_values (key TEXT PRIMARY KEY, value BLOB)',
  `CREATE TABLE outbox (
    resource TEXT NOT NULL,
    record_id TEXT NOT NULL,
    rejection_code TEXT,
    PRIMARY KEY (resource, record_id)
  )`,
  `CREATE TABLE sync_state (
    replica_id TEXT NOT NULL,
    cursor TEXT,
    last_synced_at TEXT
  )`,
  'INSERT INTO sync_state (replica_id) VALUES (lower(hex(randomblob(8))))',
  'CREATE TABLE pulled_versions (resource TEXT PRIMARY KEY, version INTEGER NOT NULL)',
  `CREATE TABLE sync_conflicts (
    record_id TEXT PRIMARY KEY,
    resource TEXT NOT NULL,
    kind TEXT NOT NULL,
    original_name TEXT NOT NULL,
    new_name TEXT NOT NULL
  )`,
];
