import type { Job, JobSnapshot, Track } from '@furrowline/contracts';
import { setHours, startOfDay, subDays } from 'date-fns';
import { JobFixture } from '../../testing/JobFixture';
import { createBaseRecord, type DemoFarm } from './demoFarm';

const JOB_PLANS = [
  { pathIndex: 0, ageDays: 6, workType: 'fertilizing', note: '40 kg per 10 a' },
  { pathIndex: 0, ageDays: 3, workType: 'tillage', note: '' },
  { pathIndex: 2, ageDays: 1, workType: 'tillage', note: 'Soft by the river' },
] as const;
const START_HOUR = 9;

export interface DemoJob {
  job: Job;
  snapshot: JobSnapshot;
  track: Track;
}

async function simulateJob(farm: DemoFarm, index: number): Promise<DemoJob> {
  const { pathIndex, ageDays, ...annotation } = JOB_PLANS[index];
  const path = farm.paths[pathIndex];
  const fixture = await JobFixture.createRunning({
    seed: index + 1,
    machine: { ...farm.machines[0], presets: [] },
    field: farm.fields.find(({ id }) => id === path.fieldId),
    path,
  });
  await fixture.driveToCompletion();
  const { job, track } = await fixture.readStoredJob();
  const snapshot = (await fixture.database.jobs.getSnapshot(job.id))!;
  await fixture.database.close();

  const startTime = setHours(
    startOfDay(subDays(Date.now(), ageDays)),
    START_HOUR,
  );
  const offsetMs = startTime.getTime() - Date.parse(job.startedAt);
  return {
    job: {
      ...job,
      ...createBaseRecord(30 + index),
      startedAt: startTime.toISOString(),
      endedAt: new Date(Date.parse(job.endedAt!) + offsetMs).toISOString(),
      ...annotation,
    },
    snapshot,
    track: { ...track, t: track.t.map(timeMs => timeMs + offsetMs) },
  };
}

/** Drives paths of `farm` with the simulated tractor, and dates the jobs within the last week. */
export function simulateDemoJobs(farm: DemoFarm): Promise<DemoJob[]> {
  return Promise.all(JOB_PLANS.map((_plan, index) => simulateJob(farm, index)));
}
