import {
  buildJob,
  buildJobSnapshot,
  buildTrack,
} from '../../dev/testing/records';
import { openTab } from './fixtures';

/** Returns an entry of `RecordBatch.jobs` on the first machine, field and path of `farm`. */
export function buildFarmJob({ machines, fields, paths }, overrides = {}) {
  const job = buildJob({
    machineId: machines[0].id,
    machineName: machines[0].name,
    fieldId: fields[0].id,
    fieldName: fields[0].name,
    pathId: paths[0].id,
    ...overrides,
  });
  return { job, snapshot: buildJobSnapshot(), track: buildTrack(480) };
}

/** Opens the newest job from any tab. */
export async function openLatestJob(page) {
  await openTab(page, 'History');
  await page.getByTestId('job-card').first().click();
}
