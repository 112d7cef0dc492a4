import {
  buildBox,
  buildFieldGeometry,
  buildPlanRequest,
} from '../../../dev/testing/planRequests';
import {
  buildField,
  buildPath,
  buildPosition,
} from '../../../dev/testing/records';
import { TaskAbortedError } from '../../domain/tasks';
import { CACHED_PLAN_COUNT, createRoutePlanner } from './routePlanner';

const boundary = buildBox(0, 0, 40, 60);
const field = buildFieldGeometry(boundary);
const request = buildPlanRequest(field);

test('a stored path reuses the plan of its preview', async () => {
  const { getPlan } = createRoutePlanner();
  const previewPlan = await getPlan(request);
  const storedRequest = JSON.parse(
    JSON.stringify({
      ...request,
      field: buildField({ ...field, name: 'Renamed' }),
      path: buildPath(request.path),
    }),
  );
  expect(await getPlan(storedRequest)).toBe(previewPlan);
});

test.each([
  ['boundary', buildPlanRequest(buildFieldGeometry(buildBox(0, 0, 40, 59.99)))],
  [
    'obstacle',
    buildPlanRequest(buildFieldGeometry(boundary, [buildBox(19, 29, 21, 31)])),
  ],
  ['entrance', buildPlanRequest({ ...field, entrance: buildPosition(40, 60) })],
  ['path option', buildPlanRequest(field, { options: { passHeadingDeg: 90 } })],
  ['vehicle', buildPlanRequest(field, {}, { rearOverhangM: 1.3 })],
])('another %s is planned again', async (_name, changedRequest) => {
  const { getPlan } = createRoutePlanner();
  const plan = await getPlan(request);
  expect(await getPlan(changedRequest)).not.toBe(plan);
});

test('the least recently used plan is evicted', async () => {
  const { getPlan } = createRoutePlanner();
  const getPlanForSpeed = maxSpeedKmh =>
    getPlan(buildPlanRequest(field, {}, { maxSpeedKmh }));
  const firstPlan = await getPlanForSpeed(1);
  const secondPlan = await getPlanForSpeed(2);
  await getPlanForSpeed(1);
  for (let speedKmh = 3; speedKmh <= CACHED_PLAN_COUNT + 1; speedKmh++) {
    await getPlanForSpeed(speedKmh);
  }
  expect(await getPlanForSpeed(1)).toBe(firstPlan);
  expect(await getPlanForSpeed(2)).not.toBe(secondPlan);
});

test('an aborted request does not fail the next one', async () => {
  const { getPlan } = createRoutePlanner();
  await expect(
    getPlan(request, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(TaskAbortedError);
  expect((await getPlan(request)).summary.passCount).toBeGreaterThan(0);
});
