import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeDatabaseOpener } from '../../../dev/testing/database';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { injectStorageFault } from '../../../dev/testing/storageFault';
import {
  RESERVE_BYTE_COUNT,
  RESERVE_FILE_NAME,
} from '../database/storageReserve';

let directory;
let fixture;
let capacityByteCount;
let reserveConnection;

function getFileSize(fileName) {
  return statSync(path.join(directory, fileName)).size;
}

function measureUsedBytes() {
  return readdirSync(directory).reduce(
    (sum, name) => sum + getFileSize(name),
    0,
  );
}

/** The account's database fails until its files shrink, and a released reserve cannot grow again. */
async function fillDisk() {
  capacityByteCount = measureUsedBytes();
  await fixture.waitForDisengagement();
  await reserveConnection.execute('PRAGMA max_page_count = 500');
}

async function freeDisk() {
  capacityByteCount = Infinity;
  await reserveConnection.execute('PRAGMA max_page_count = 1000000');
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'furrowline-full-'));
  capacityByteCount = Infinity;
  const openFile = createNodeDatabaseOpener(directory);
  const openAccountFile = injectStorageFault(
    openFile,
    () => measureUsedBytes() >= capacityByteCount,
  );
  fixture = await JobFixture.createRunning({
    openDatabase: async fileName =>
      fileName === RESERVE_FILE_NAME
        ? (reserveConnection = await openFile(fileName))
        : openAccountFile(fileName),
  });
  await fixture.clock.advance(3000);
});

afterEach(async () => {
  await fixture.database.close();
  rmSync(directory, { recursive: true });
});

it('keeps every recorded point when the app is killed after a pause on a full disk', async () => {
  await fillDisk();
  const [recorded] = fixture.controller.getTracks();
  expect(fixture.state.pauseCause).toBe('storageFailed');
  fixture.killApp();
  await fixture.launchApp();

  const { job, track } = await fixture.readStoredJob();
  expect(job.state).toBe('paused');
  expect(track.lat).toEqual(recorded.lat.subarray(0, recorded.pointCount));
});

it('refuses Resume until the reserve fits again', async () => {
  await fillDisk();
  await fixture.clock.advance(1000);
  expect(await fixture.tapStart()).toBe('storageFailed');
  expect(fixture.state).toMatchObject({
    blocker: 'storageFailed',
    isStorageFailing: false,
  });

  await freeDisk();
  expect(await fixture.tapStart()).toBeNull();
  expect(getFileSize(RESERVE_FILE_NAME)).toBeGreaterThan(RESERVE_BYTE_COUNT);
});

it('needs no space to release the reserve', async () => {
  const journalFileName = `${RESERVE_FILE_NAME}-journal`;
  const journalSize = getFileSize(journalFileName);
  await fillDisk();
  expect(getFileSize(journalFileName)).toBe(journalSize);
  expect(getFileSize(RESERVE_FILE_NAME)).toBeLessThan(RESERVE_BYTE_COUNT / 100);
});
