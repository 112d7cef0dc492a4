import { createStore } from 'zustand/vanilla';
import { createDriveStore } from './driveStore';

function createFixture() {
  const jobStore = createStore(() => ({ state: 'running', guidance: null }));
  const terminalStore = createStore(() => ({
    terminalId: 'FL-1',
    status: null,
  }));
  const drive = createDriveStore({
    jobController: { store: jobStore },
    terminal: { store: terminalStore },
    batteryMonitor: { store: createStore(() => ({ levelPercent: 80 })) },
  });
  const sendStatus = attributes =>
    terminalStore.setState({
      status: { terminalId: 'FL-1', fix: 'fixed', ...attributes },
    });
  return { drive, jobStore, terminalStore, sendStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of statuses is published once, with its last value', () => {
  const { drive, sendStatus } = createFixture();
  const listener = jest.fn();
  drive.store.subscribe(listener);
  for (let lat = 1; lat <= 50; lat++) {
    sendStatus({ lat });
  }
  jest.runAllTimers();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(drive.store.getState().pose.lat).toBe(50);
});

test('a change of job state is published without delay', () => {
  const { drive, jobStore, sendStatus } = createFixture();
  sendStatus({ lat: 1 });
  jobStore.setState({ state: 'paused' });
  expect(drive.store.getState().state).toBe('paused');
});

test('the pose outlives the fix and the link, but not a change of terminal', () => {
  const { drive, terminalStore, sendStatus } = createFixture();
  sendStatus({ lat: 37 });
  sendStatus({ lat: 0, fix: 'none' });
  terminalStore.setState({ status: null });
  jest.runAllTimers();
  expect(drive.store.getState().pose.lat).toBe(37);
  terminalStore.setState({ terminalId: 'FL-2' });
  jest.runAllTimers();
  expect(drive.store.getState().pose).toBeNull();
});

test('dispose cancels the pending publication and the subscriptions', () => {
  const { drive, jobStore, sendStatus } = createFixture();
  sendStatus({ lat: 1 });
  drive.dispose();
  jobStore.setState({ state: 'paused' });
  jest.runAllTimers();
  expect(drive.store.getState()).toMatchObject({
    state: 'running',
    pose: null,
  });
});
