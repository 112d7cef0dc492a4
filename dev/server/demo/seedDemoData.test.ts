import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildDealers } from '../../testing/dealers';
import { createTestBackend } from '../../testing/testBackend';
import { openFileStorage } from '../storage';
import { FARM_ACCOUNT } from './demoAccounts';
import { createDemoFarm } from './demoFarm';
import { seedDemoData } from './seedDemoData';

// The simulation takes seconds; e2e/demoFarm.spec.ts covers its jobs.
jest.mock('./demoJobs', () => ({ simulateDemoJobs: async () => [] }));

async function startSeededBackend(filePath) {
  const storage = openFileStorage(filePath);
  await seedDemoData(storage.repositories, 'http://127.0.0.1:5173');
  return createTestBackend({ storage });
}

test("a restart of the fake server keeps the user's session, changes and catalog", async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fake-server-'));
  const filePath = path.join(directory, 'state.bin');
  const { fields } = await createDemoFarm();

  const firstRun = await startSeededBackend(filePath);
  const login = await firstRun.sendRequest('POST', '/auth/login', FARM_ACCOUNT);
  const { accessToken, refreshToken } = login.json();
  await firstRun.createSender(accessToken)('DELETE', `/fields/${fields[1].id}`);
  await firstRun.repositories.catalogs.replaceEntries(
    'dealers',
    buildDealers(1),
  );
  await firstRun.close();

  const secondRun = await startSeededBackend(filePath);
  fs.rmSync(directory, { recursive: true });
  const refreshResponse = await secondRun.sendRequest('POST', '/auth/refresh', {
    refreshToken,
  });
  const sendRequest = secondRun.createSender(
    refreshResponse.json().accessToken,
  );
  const readDeletedAt = async ({ id }) =>
    (await sendRequest('GET', `/fields/${id}`)).json().record.deletedAt;
  expect(await Promise.all(fields.map(readDeletedAt))).toEqual([
    null,
    expect.any(String),
    null,
  ]);
  expect((await sendRequest('GET', '/dealers')).json().entries).toEqual(
    buildDealers(1),
  );
});
