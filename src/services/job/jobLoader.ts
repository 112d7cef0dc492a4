import {
  createTrack,
  type Job,
  type JobSnapshot,
  type JobState,
  pathDefinitionSchema,
} from '@furrowline/contracts';
import { v4 as generateUuid } from 'uuid';
import { simplifyOutline } from '../../domain/boundary/outline';
import { isUnfinished, type PauseCause } from '../../domain/job/jobStatus';
import { createVehicleProfile, type PlanRequest } from '../../domain/planner';
import type { RunTaskOptions } from '../../domain/tasks';
import type { Clock } from '../../platform/ports/common';
import type { CrashReporter } from '../../platform/ports/device';
import type { AccountDatabase } from '../database/AccountDatabase';
import { RecordNotFoundError } from '../database/errors';
import type { RoutePlanner } from '../paths/routePlanner';
import { getGeometry, isLive, readJobInputs } from './currentRecords';
import { readInheritedTracks, readJobChain } from './jobChain';
import type { JobSelection } from './JobController';
import type { JobData, JobRecord, JobSession } from './jobSession';
import {
  getKeyPrefix,
  type JobWriter,
  LAST_JOB_KEY,
  readCheckpoint,
  readProgress,
} from './jobStorage';

export interface JobLoaderDependencies {
  database: AccountDatabase;
  deviceId: string;
  clock: Clock;
  crashReporter: CrashReporter;
  routePlanner: RoutePlanner;
  /** Downloads what this device lacks of each job's snapshot and track. */
  downloadJobs(...jobIds: string[]): Promise<unknown>;
}

export type LoadContext = JobLoaderDependencies & RunTaskOptions;

const RESTORED_CAUSES: Partial<Record<JobState, PauseCause>> = {
  paused: 'operator',
  interrupted: 'appRestarted',
};

/** Attributes that a new job takes from its selection, or from the job that it continues. */
type JobOrigin = Pick<
  Job,
  | keyof JobSelection
  | 'fieldId'
  | 'workType'
  | 'machineName'
  | 'fieldName'
  | 'pathName'
  | 'continuedJobId'
>;

async function planSnapshot(
  context: LoadContext,
  request: PlanRequest,
): Promise<JobSnapshot> {
  const { route } = await context.routePlanner.getPlan(request, context);
  return { ...request, route };
}

async function createReadyJob(
  context: LoadContext,
  origin: JobOrigin,
  snapshot: JobSnapshot,
): Promise<JobData> {
  const record: JobRecord = {
    id: generateUuid(),
    machineId: origin.machineId,
    presetId: origin.presetId,
    fieldId: origin.fieldId,
    pathId: origin.pathId,
    machineName: origin.machineName,
    fieldName: origin.fieldName,
    pathName: origin.pathName,
    workType: origin.workType,
    continuedJobId: origin.continuedJobId,
    deviceId: context.deviceId,
    state: 'ready',
    startedAt: new Date(context.clock.getWallTimeMs()).toISOString(),
    endedAt: null,
    distanceWorkedM: 0,
    areaHa: 0,
    avgErrorCm: 0,
    durationMs: 0,
    trackPointCount: 0,
    note: '',
    implementWidthM: snapshot.vehicle.implementWidthM,
    outline: simplifyOutline(snapshot.field.boundary),
  };
  return {
    record,
    status: { state: 'ready', pauseCause: null },
    snapshot,
    track: createTrack(0),
    inheritedTracks: await readInheritedTracks(
      context.database,
      origin.continuedJobId,
    ),
    progress: null,
    checkpoint: null,
  };
}

/** Reads the records that `selection` names. Rejects with `RecordNotFoundError` when one is deleted. */
export async function readSelection(
  database: AccountDatabase,
  { machineId, presetId, pathId }: JobSelection,
): Promise<{ origin: JobOrigin; request: PlanRequest }> {
  const machine = await database.machines.get(machineId);
  const path = await database.paths.get(pathId);
  const field = path && (await database.fields.get(path.fieldId));
  if (!isLive(machine)) {
    throw new RecordNotFoundError('machines', machineId);
  }
  if (!isLive(path) || !isLive(field)) {
    throw new RecordNotFoundError('paths', pathId);
  }
  const preset = machine.presets.find(({ id }) => id === presetId) ?? null;
  return {
    origin: {
      machineId,
      presetId: preset?.id ?? null,
      fieldId: field.id,
      pathId,
      machineName: machine.name,
      fieldName: field.name,
      pathName: path.name,
      workType: preset?.workType ?? null,
      continuedJobId: null,
    },
    request: {
      field: getGeometry(field),
      path: pathDefinitionSchema.parse(path),
      vehicle: createVehicleProfile(machine, preset),
    },
  };
}

export async function loadNewJob(
  context: LoadContext,
  selection: JobSelection,
): Promise<JobData> {
  const { origin, request } = await readSelection(context.database, selection);
  return createReadyJob(context, origin, await planSnapshot(context, request));
}

/** Opens an unfinished job of this device; any other job is continued as a new one. */
export async function loadStoredJob(
  context: LoadContext,
  jobId: string,
): Promise<JobData> {
  const { jobs, tracks, localValues } = context.database;
  const job = await jobs.get(jobId);
  if (!isLive(job)) {
    throw new RecordNotFoundError('jobs', jobId);
  }
  const isResumable =
    job.deviceId === context.deviceId && isUnfinished(job.state);
  if (!isResumable) {
    for (const { id } of await readJobChain(context.database, jobId)) {
      await context.downloadJobs(id);
    }
  }
  const snapshot = await jobs.getSnapshot(jobId);
  if (!snapshot) {
    throw new RecordNotFoundError('jobs', jobId);
  }
  if (!isResumable) {
    return createReadyJob(context, { ...job, continuedJobId: jobId }, snapshot);
  }
  const state = job.state === 'running' ? 'interrupted' : job.state;
  return {
    record: job,
    status: { state, pauseCause: RESTORED_CAUSES[state] ?? null },
    snapshot,
    track: await tracks.readTrack(jobId),
    inheritedTracks: await readInheritedTracks(
      context.database,
      job.continuedJobId,
    ),
    progress: await readProgress(localValues, jobId),
    checkpoint: await readCheckpoint(localValues, jobId),
  };
}

/** Plans the job of `session` again. A started job whose implement width changed is stopped and continued. */
export async function loadReplannedJob(
  context: LoadContext,
  { job, record, status }: JobSession,
): Promise<JobData> {
  const { database, clock } = context;
  const { field, vehicle } = await readJobInputs(database, job);
  const { path } = job.snapshot;
  const snapshot = await planSnapshot(context, { field, path, vehicle });
  if (status.state === 'ready') {
    return createReadyJob(context, record, snapshot);
  }
  if (vehicle.implementWidthM !== record.implementWidthM) {
    const endedAt = new Date(clock.getWallTimeMs()).toISOString();
    await database.jobs.update(job.id, { state: 'stopped', endedAt });
    await database.localValues.deleteByPrefix(getKeyPrefix(job.id));
    const origin = { ...record, continuedJobId: job.id };
    return createReadyJob(context, origin, snapshot);
  }
  // Deleted first: after a crash in between, progress is inferred for whichever route is stored.
  await database.localValues.deleteByPrefix(getKeyPrefix(job.id));
  await database.jobs.replaceSnapshot(job.id, snapshot);
  await database.jobs.update(job.id, {
    outline: simplifyOutline(field.boundary),
  });
  return { ...(await loadStoredJob(context, job.id)), status };
}

/** Interrupts this device's jobs that are stored as `running`, and opens the unfinished job that it drove last. */
export async function loadLastJob(
  context: LoadContext,
  writer: JobWriter,
): Promise<JobData | null> {
  const { database, deviceId, crashReporter } = context;
  const ownJobs = (await database.jobs.listUnfinished()).filter(
    job => job.deviceId === deviceId,
  );
  const killedJobs = ownJobs.filter(job => job.state === 'running');
  for (const { id } of killedJobs) {
    writer.markInterrupted(id);
    crashReporter.addJobBreadcrumb({
      from: 'running',
      to: 'interrupted',
      cause: 'appRestarted',
    });
  }
  const lastJobId = await database.localValues.getJson<string>(LAST_JOB_KEY);
  const lastJob = killedJobs[0] ?? ownJobs.find(job => job.id === lastJobId);
  return lastJob ? loadStoredJob(context, lastJob.id) : null;
}
