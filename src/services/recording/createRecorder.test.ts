import { createStore } from 'zustand/vanilla';
import {
  createNodeDatabaseOpener,
  openTestDatabase,
} from '../../../dev/testing/database';
import { sampleLine, testPlane } from '../../../dev/testing/fieldShapes';
import { injectStorageFault } from '../../../dev/testing/storageFault';
import type { AccountDatabase } from '../database/AccountDatabase';
import type { TerminalState } from '../terminal/TerminalService';
import type { TerminalStatus } from '../terminal/terminalStatus';
import { createRecorder } from './createRecorder';
import { computeGapLengthM } from './recordingState';
import {
  listRecordings,
  readSegments,
  type RecordingTarget,
} from './recordingStorage';

const source = {
  kind: 'terminal',
  machineId: 'machine',
  presetId: null,
  terminalId: 'FL-1001',
  side: 'right',
  implementWidthM: 2.4,
} as const;

let database: AccountDatabase;
let isStorageFull: boolean;

beforeEach(async () => {
  isStorageFull = false;
  database = await openTestDatabase({
    openDatabase: injectStorageFault(
      createNodeDatabaseOpener(),
      () => isStorageFull,
    ),
  });
});
afterEach(() => database.close());

function createFixture(target: RecordingTarget = { kind: 'field' }) {
  const store = createStore(() => ({ status: null } as TerminalState));
  const playSound = jest.fn();
  const watchPosition = jest.fn().mockReturnValue(() => {});
  const recorder = createRecorder<string>({
    database,
    target,
    terminal: { store },
    geolocation: { watchPosition },
    sound: { playSound },
    crashReporter: { captureError: jest.fn() },
  });
  return {
    recorder,
    playSound,
    dropLink: () => store.setState({ status: null }),
    driveNorth(
      fromM: number,
      toM: number,
      overrides: Partial<TerminalStatus> = {},
    ) {
      for (const position of sampleLine(`0,${fromM} 0,${toM}`, 0.25)) {
        const status = {
          ...position,
          terminalId: 'FL-1001',
          fix: 'fixed',
          headingDeg: 0,
          ...overrides,
        };
        store.setState({ status: status as TerminalStatus });
      }
    },
    walkNorth(fromM: number, toM: number, accuracyM: number) {
      for (const position of sampleLine(`0,${fromM} 0,${toM}`, 1.25)) {
        watchPosition.mock.lastCall[0]({ ...position, accuracyM });
      }
    },
    async pauseAndGetState() {
      await recorder.pause();
      return recorder.store.getState();
    },
  };
}

type Fixture = ReturnType<typeof createFixture>;

async function recordTenMetres(target?: RecordingTarget) {
  const fixture = createFixture(target);
  await fixture.recorder.start(source, 'draft');
  fixture.driveNorth(0, 10);
  return fixture;
}

test("records the implement's edge", async () => {
  const state = await (await recordTenMetres()).pauseAndGetState();
  expect(state).toMatchObject({
    pointCount: 21,
    lengthM: expect.closeTo(10),
    header: { isRtkFixed: true },
  });
  expect(testPlane.toPoint(state.segments[0][5]).x).toBeCloseTo(1.2);
});

test.each<[string, (fixture: Fixture) => void]>([
  ['a lost fix', fixture => fixture.driveNorth(10, 12, { fix: 'single' })],
  ['a lost link', fixture => fixture.dropLink()],
  [
    'another terminal',
    fixture => fixture.driveNorth(10, 12, { terminalId: 'FL-1002' }),
  ],
])('keeps the gap of %s and sounds once', async (_name, interrupt) => {
  const fixture = await recordTenMetres();
  interrupt(fixture);
  fixture.driveNorth(12, 20);
  const { segments, lengthM } = await fixture.pauseAndGetState();
  expect(computeGapLengthM(segments)).toBeCloseTo(2);
  expect(lengthM).toBeCloseTo(18);
  expect(fixture.playSound).toHaveBeenCalledTimes(1);
});

test('leaves no gap when the tractor waits for the link', async () => {
  const fixture = await recordTenMetres();
  fixture.dropLink();
  fixture.driveNorth(10, 20);
  expect((await fixture.pauseAndGetState()).segments).toHaveLength(1);
});

test('restores points, gaps, accuracy and editor state after a crash', async () => {
  const fixture = await recordTenMetres();
  fixture.driveNorth(20, 30, { fix: 'float' });
  const { segments } = await fixture.pauseAndGetState();

  const restarted = createFixture();
  expect(await restarted.recorder.restore()).toBe('draft');
  expect(restarted.recorder.store.getState()).toMatchObject({
    status: 'paused',
    pauseCause: 'restored',
    segments,
    header: { isRtkFixed: false },
  });
  await restarted.recorder.resume();
  restarted.driveNorth(30, 40);
  const state = await restarted.pauseAndGetState();
  expect(state.lengthM).toBeCloseTo(30);
  expect(computeGapLengthM(state.segments)).toBeCloseTo(10);
});

test('a gap can be driven again', async () => {
  const fixture = await recordTenMetres();
  fixture.driveNorth(20, 30);
  await fixture.recorder.removeLastSegment();
  fixture.driveNorth(9, 10);
  await fixture.recorder.resume();
  fixture.driveNorth(10, 30);
  const { segments, header } = await fixture.pauseAndGetState();
  expect(segments.map(points => points.length)).toEqual([61]);
  expect(await readSegments(database, header!)).toEqual(segments);
});

test('pauses with an alarm when a point cannot be written', async () => {
  const fixture = await recordTenMetres();
  await fixture.recorder.resume();
  isStorageFull = true;
  const stateChange = new Promise(resolve =>
    fixture.recorder.store.subscribe(resolve),
  );
  fixture.driveNorth(10, 20);
  expect(await stateChange).toMatchObject({
    pauseCause: 'writeFailed',
    pointCount: 21,
  });
  expect(fixture.playSound).toHaveBeenCalledTimes(1);
});

test('skips inaccurate positions on a walk', async () => {
  const fixture = createFixture();
  await fixture.recorder.start({ kind: 'device' }, 'draft');
  fixture.walkNorth(0, 10, 4);
  fixture.walkNorth(10, 15, 40);
  fixture.walkNorth(15, 25, 4);
  const { segments, header } = await fixture.pauseAndGetState();
  expect(computeGapLengthM(segments)).toBeCloseTo(5);
  expect(header?.isRtkFixed).toBe(false);
});

test('cancelling deletes the points but keeps the editor state', async () => {
  await (await recordTenMetres()).recorder.cancel();
  const { recorder } = createFixture();
  expect(await recorder.restore()).toBe('draft');
  expect(recorder.store.getState()).toMatchObject({
    status: 'idle',
    pointCount: 0,
  });
});

test("discarding leaves another editor's recording", async () => {
  const pathTarget = { kind: 'path', fieldId: 'field', mode: 'curve' } as const;
  const other = await (await recordTenMetres(pathTarget)).pauseAndGetState();
  const fixture = await recordTenMetres();
  const { header } = await fixture.pauseAndGetState();
  await fixture.recorder.discard();
  expect(await listRecordings(database)).toEqual([other.header]);
  expect(await readSegments(database, header!)).toEqual([]);
  expect(await readSegments(database, other.header!)).toEqual(other.segments);
});
