import { createSimulationClock } from './simulationClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs at the chosen speed, and a stall slows simulated time', async () => {
  const clock = createSimulationClock(() => false);
  clock.setSpeed(10);
  await jest.advanceTimersByTimeAsync(1000);
  expect(clock.getMonotonicTimeMs()).toBe(10_000);
  jest.setSystemTime(Date.now() + 60_000);
  await jest.advanceTimersByTimeAsync(10);
  expect(clock.getMonotonicTimeMs()).toBe(10_500);
  expect(clock.getWallTimeMs()).toBe(Date.now());
  clock.dispose();
});

test('runs in real time while storage is busy', async () => {
  const clock = createSimulationClock(() => true);
  clock.setSpeed(10);
  await jest.advanceTimersByTimeAsync(1000);
  expect(clock.getMonotonicTimeMs()).toBe(1000);
  clock.dispose();
});
