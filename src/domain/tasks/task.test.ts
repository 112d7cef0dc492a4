import {
  runTask,
  runTaskSync,
  scaleProgress,
  TaskAbortedError,
  TIME_SLICE_MS,
} from './task';

function* countSteps(stepCount, onStep = () => {}) {
  for (let step = 1; step <= stepCount; step++) {
    onStep();
    yield step / stepCount;
  }
  return stepCount;
}

/** Returns a function that advances `Date.now` by one time slice. */
function mockClock() {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => timeMs);
  return () => (timeMs += TIME_SLICE_MS);
}

afterEach(() => jest.restoreAllMocks());

it('runs a task synchronously', () => {
  expect(runTaskSync(countSteps(3))).toBe(3);
});

it('maps the progress of a subtask and passes on its result', () => {
  expect([...scaleProgress(countSteps(2), 0.5, 1)]).toEqual([0.75, 1]);
  expect(runTaskSync(scaleProgress(countSteps(2), 0.5, 1))).toBe(2);
});

it('lets timers run and reports progress between time slices', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  const result = await runTask(countSteps(2, mockClock()), {
    onProgress: progress => events.push(progress),
  });
  expect(result).toBe(2);
  expect(events).toEqual([0.5, 'timer', 1]);
});

it('never reports decreasing progress', async () => {
  const advanceClock = mockClock();
  const onProgress = jest.fn();
  function* retryStage() {
    yield* countSteps(1, advanceClock);
    yield* countSteps(2, advanceClock);
  }
  await runTask(retryStage(), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([1, 1, 1]);
});

it('runs no further step once aborted', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(mockClock());
  const result = runTask(countSteps(10, onStep), { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toBeInstanceOf(TaskAbortedError);
  expect(onStep).toHaveBeenCalledTimes(1);
});
