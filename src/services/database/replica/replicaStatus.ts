import { RESOURCES, type Resource } from '@furrowline/contracts';
import type { SqlReader } from '../sqlStore';
import type { RejectedEntry, ReplicaStatus, SyncConflict } from './Replica';

// A job's unsealed points wait for upload without an outbox entry.
const SELECT_WAITING_COUNTS = `
  SELECT resource, count(*) AS recordCount FROM (
    SELECT resource, record_id FROM outbox WHERE rejection_code IS NULL
    UNION SELECT 'jobs', job_id FROM track_points
  ) GROUP BY resource`;

const SELECT_REJECTED_ENTRIES = RESOURCES.map(
  resource => `
    SELECT resource, id, rejection_code AS code,
      coalesce(data ->> 'name', data ->> 'fieldName') AS name
    FROM outbox JOIN ${resource} ON id = record_id
    WHERE resource = '${resource}' AND rejection_code IS NOT NULL`,
).join(' UNION ALL ');

const SELECT_CONFLICTS = `
  SELECT resource, record_id AS id, kind, original_name AS originalName, new_name AS newName
  FROM sync_conflicts ORDER BY rowid`;

export async function readReplicaStatus(
  reader: SqlReader,
): Promise<ReplicaStatus> {
  const [counts, rejectedEntries, conflicts, [state]] = await Promise.all([
    reader.select<{ resource: Resource; recordCount: number }>(
      SELECT_WAITING_COUNTS,
    ),
    reader.select<RejectedEntry>(SELECT_REJECTED_ENTRIES),
    reader.select<SyncConflict>(SELECT_CONFLICTS),
    reader.select<{ last_synced_at: string | null }>(
      'SELECT last_synced_at FROM sync_state',
    ),
  ]);
  return {
    waitingCounts: Object.fromEntries(
      counts.map(row => [row.resource, row.recordCount]),
    ),
    rejectedEntries,
    conflicts,
    lastSyncedAt: state.last_synced_at,
  };
}
