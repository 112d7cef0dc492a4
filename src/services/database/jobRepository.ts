import {
  jobSnapshotSchema,
  type Job,
  type JobSnapshot,
} from '@furrowline/contracts';
import type { SqlStatement, SqlValue } from '../../platform/ports/database';
import type { JobFilter, JobRepository, JobTotals } from './AccountDatabase';
import {
  deleteJobContent,
  readSnapshot,
  readSnapshotRevision,
  sealJob,
  writeContents,
} from './jobContent';
import { readJobContents } from './readJobContents';
import { requireLiveRecord } from './recordRows';
import { addToOutbox, deleteRecord, insertRecords } from './recordWrites';
import { extendTrack, readStoredPointCounts } from './restoredTracks';
import type { SqlStore, Transaction } from './sqlStore';

/** The metrics of a job's last unsealed point supersede those of its record. */
const JOBS_WITH_METRICS = 'jobs LEFT JOIN unsealed_metrics ON job_id = id';
const NEWEST_FIRST = 'ORDER BY started_at_ms DESC, id DESC';

function buildCondition(filter: JobFilter): SqlStatement {
  const { machineId, fieldId, startedFrom, startedBefore } = filter;
  const comparisons = Object.entries({
    'machine_id = ?': machineId,
    'field_id = ?': fieldId,
    'started_at_ms >= ?': startedFrom && Date.parse(startedFrom),
    'started_at_ms < ?': startedBefore && Date.parse(startedBefore),
  }).filter(([, value]) => value !== undefined);
  return [
    ['deleted_at IS NULL', ...comparisons.map(([sql]) => sql)].join(' AND '),
    comparisons.map(([, value]) => value ?? null),
  ];
}

function writeSnapshot(
  transaction: Transaction,
  jobId: string,
  revision: number,
  input: JobSnapshot,
): void {
  const snapshot = { revision, snapshot: jobSnapshotSchema.parse(input) };
  writeContents(transaction, [{ jobId, snapshot }]);
}

export function createJobRepository(store: SqlStore): JobRepository {
  async function selectJobs(
    clauses: string,
    parameters?: SqlValue[],
  ): Promise<Job[]> {
    const rows = await store.select<{ data: string; metrics: string | null }>(
      `SELECT data, metrics FROM ${JOBS_WITH_METRICS} WHERE ${clauses}`,
      parameters,
    );
    return rows.map(({ data, metrics }) =>
      Object.assign(JSON.parse(data), metrics && JSON.parse(metrics)),
    );
  }

  return {
    get: async id => (await selectJobs('id = ?', [id]))[0] ?? null,
    list(filter = {}, page = { offset: 0, limit: -1 }) {
      const [condition, parameters] = buildCondition(filter);
      return selectJobs(`${condition} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
        ...parameters,
        page.limit,
        page.offset,
      ]);
    },
    listUnfinished: () =>
      selectJobs(
        `deleted_at IS NULL AND state IN ('running', 'paused', 'interrupted') ${NEWEST_FIRST}`,
      ),
    async getTotals(filter = {}) {
      const [condition, parameters] = buildCondition(filter);
      const [totals] = await store.select<JobTotals>(
        `SELECT count(*) AS jobCount,
           total(coalesce(metrics ->> 'areaHa', area_ha)) AS areaHa,
           total(coalesce(metrics ->> 'distanceWorkedM', distance_worked_m)) AS distanceWorkedM,
           total(coalesce(metrics ->> 'durationMs', duration_ms)) AS durationMs
         FROM ${JOBS_WITH_METRICS} WHERE ${condition}`,
        parameters,
      );
      return totals;
    },
    async getLatestStartByField() {
      const rows = await store.select<{ fieldId: string; timeMs: number }>(
        `SELECT field_id AS fieldId, max(started_at_ms) AS timeMs FROM jobs
         WHERE deleted_at IS NULL GROUP BY field_id`,
      );
      return Object.fromEntries(rows.map(row => [row.fieldId, row.timeMs]));
    },
    create: (input, snapshot) =>
      store.runTransaction(transaction => {
        const [job] = insertRecords(transaction, 'jobs', [input]);
        writeSnapshot(transaction, job.id, 1, snapshot);
        return job;
      }),
    update: (id, changes) =>
      store.runTransaction(
        transaction => sealJob(transaction, id, changes),
        // Shares the priority of track points, so that metrics commit in call order.
        'high',
      ),
    delete: id =>
      store.runTransaction(async transaction => {
        await deleteRecord(transaction, 'jobs', id);
        deleteJobContent(transaction, [id]);
      }),
    getSnapshot: jobId => readSnapshot(store, jobId),
    readContents: jobIds =>
      store.runTransaction(transaction => readJobContents(transaction, jobIds)),
    replaceSnapshot: (jobId, snapshot) =>
      store.runTransaction(async transaction => {
        await requireLiveRecord(transaction, 'jobs', jobId);
        const revision = (await readSnapshotRevision(transaction, jobId)) + 1;
        writeSnapshot(transaction, jobId, revision, snapshot);
        addToOutbox(transaction, 'jobs', [jobId]);
        transaction.hasLocalEdit = true;
      }),
    getStoredPointCounts: () => readStoredPointCounts(store),
    extendTrack: content =>
      store.runTransaction(transaction => extendTrack(transaction, content)),
  };
}
