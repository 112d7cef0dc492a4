import assert from 'node:assert/strict';
import { RESOURCES, type RecordByResource } from '@furrowline/contracts';
import { buildJob } from './records';
import { buildJobParents } from './syncDevice';
import type { TestAccount } from './testBackend';

/** Creates a machine, a field, a path and a job that refer to each other. */
export async function postFarmRecords(
  sendRequest: TestAccount['sendRequest'],
): Promise<RecordByResource> {
  const { batch, ids } = buildJobParents();
  const records = {
    machines: { ...batch.machines[0], name: ids.machineId },
    fields: batch.fields[0],
    paths: batch.paths[0],
    jobs: buildJob(ids),
  };
  for (const resource of RESOURCES) {
    const response = await sendRequest('POST', `/${resource}`, {
      record: records[resource],
    });
    assert.equal(response.statusCode, 200, response.body);
  }
  return records;
}
