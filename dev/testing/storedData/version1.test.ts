// Data as version 1.0 stored it. When a test fails, add a migration: the samples never change.
import fs from 'node:fs';
import path from 'node:path';
import { RECORD_SCHEMAS, RESOURCES } from '@furrowline/contracts';
import { sql } from 'kysely';
import { loadDeviceId } from '../../../src/app/loadDeviceId';
import { createSecureStorage } from '../../../src/platform/native/secureStorage';
import { createSessionStorage } from '../../../src/services/auth/sessionStorage';
import { migrateDatabase } from '../../../src/services/database/migrations';
import { readBackup } from '../../../src/services/import/readBackup';
import { restoreBackup } from '../../../src/services/import/restoreBackup';
import {
  findRecording,
  readSegments,
} from '../../../src/services/recording/recordingStorage';
import { createPreferencesStore } from '../../../src/store/preferencesStore';
import { openTemporarySchema } from '../../server/storage';
import { createNodeDatabaseOpener, openTestDatabase } from '../database';
import { describeWithPostgres, expectRefusal } from '../describeBackends';
import { JobFixture } from '../JobFixture';
import { createPickedFile } from '../pickedFile';
import { buildMachine } from '../records';
import { createInjectedClient, openSyncDevice } from '../syncDevice';
import { createTestBackend } from '../testBackend';

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
const FIELD_ID = '00000000-0000-4000-8000-000000000120';
const REFRESH_TOKEN = `${ACCOUNT_ID}.a511cd2c-492d-4322-8378-6b4eb6a6f4e3.uy-znEAzgi4dVzt29tCOxWUSJHx7xmm1tNOTFtZ7iag`;

/** The field's name and the last 4 track points had not been uploaded. */
const EXPECTED_RECORDS = {
  machines: [
    {
      name: 'Ｋｕｂｏｔａ 60',
      calibrated: true,
      settings: { lookAheadM: 3 },
      presets: [{ name: '代かき', overlapM: 0.1 }],
    },
  ],
  fields: [{ name: '東の田', entrance: { lat: 37.8, lon: 139 } }],
  paths: [{ name: 'AB line', mode: 'straight', spacingM: 3 }],
  jobs: [
    {
      areaHa: 0.0115625,
      trackPointCount: 70,
      snapshot: { vehicle: { overlapM: 0.1 } },
      lastPoint: [37.80030061, 139.00006779, 1777593627100, -7, 2, 2],
    },
    {
      note: 'Wet 🚜',
      trackPointCount: 12,
      snapshot: { route: { segments: [{ kind: 'pass' }] } },
      lastPoint: [37.80013965, 139.00001703, 1775001603300, -0.9, 1, 2],
    },
  ],
};

function readSample(fileName) {
  return fs.readFileSync(path.join(__dirname, 'version1', fileName), 'utf8');
}

async function openSampleDatabase(fileName) {
  expect(fileName).toBe(`account-${ACCOUNT_ID}.sqlite`);
  const connection = await createNodeDatabaseOpener()(fileName);
  const statements = readSample('device.sql')
    .split(/;\r?\n/)
    .filter(Boolean);
  await connection.executeBatch(statements.map(statement => [statement, []]));
  return connection;
}

/** Also asserts that each record satisfies today's schema without relying on a default. */
async function readRecords(database) {
  const records = {};
  for (const resource of RESOURCES) {
    records[resource] = await database[resource].list();
    expect(RECORD_SCHEMAS[resource].array().parse(records[resource])).toEqual(
      records[resource],
    );
  }
  for (const job of records.jobs) {
    const { lat, lon, t, crossTrackCm, passNumber, flags } =
      await database.tracks.readTrack(job.id);
    job.lastPoint = [lat, lon, t, crossTrackCm, passNumber, flags].map(
      column => column[job.trackPointCount - 1],
    );
    job.snapshot = await database.jobs.getSnapshot(job.id);
  }
  return records;
}

/** Synchronises the sample device, and returns what a new device then receives. */
async function transferSampleRecords(backend, accessToken) {
  const apiClient = createInjectedClient(backend.server, accessToken);
  const sampleDevice = await openSyncDevice({
    apiClient,
    openDatabase: openSampleDatabase,
  });
  const newDevice = await openSyncDevice({ apiClient });
  await sampleDevice.synchronize();
  await newDevice.synchronize();
  for (const { id } of await newDevice.database.jobs.list()) {
    await newDevice.sync.downloadJobs(id);
  }
  expect(sampleDevice.sync.store.getState().unsentCount).toBe(0);
  return readRecords(newDevice.database);
}

describe('the device database', () => {
  test('migrates to the schema of a new one', async () => {
    async function readSchema(openDatabase) {
      const connection = await openDatabase(`account-${ACCOUNT_ID}.sqlite`);
      await migrateDatabase(connection);
      const rows = await connection.execute(
        'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
      );
      return rows.map(row => row.sql.replace(/\s+/g, ' '));
    }
    expect(await readSchema(openSampleDatabase)).toEqual(
      await readSchema(createNodeDatabaseOpener()),
    );
  });

  test('keeps its records, and uploads them to an empty backend', async () => {
    const backend = createTestBackend();
    const { accessToken } = await backend.registerAccount();
    expect(await transferSampleRecords(backend, accessToken)).toMatchObject(
      EXPECTED_RECORDS,
    );
  });

  test('restores the interrupted job and recording', async () => {
    const fixture = new JobFixture({ openDatabase: openSampleDatabase });
    await fixture.openDatabase();
    const { database } = fixture;
    await fixture.launchApp(await loadDeviceId(database.localValues));
    expect(fixture.state).toMatchObject({
      state: 'interrupted',
      passNumber: 2,
      lateralOffsetM: 0.1,
    });

    const header = await findRecording(database, {
      kind: 'path',
      fieldId: FIELD_ID,
      mode: 'memory',
    });
    expect(await readSegments(database, header)).toMatchObject([
      [{ lat: 37.8000901 }, { lat: 37.80018019 }],
    ]);
  });
});

test('the session and preferences load', async () => {
  const accountJson = `{"id":"${ACCOUNT_ID}","email":"sample@example.com","hasPassword":true}`;
  const preferenceItems = {
    account: accountJson,
    orphanedAccounts: `[${accountJson}]`,
    preferences:
      '{"state":{"language":"ko","theme":"daylight","unitSystem":"imperial","areaUnit":"acre"},"version":1}',
    'com.furrowline.app.tokens': 'stored',
  };
  const keychainItems = {
    'com.furrowline.app.tokens': {
      password: `{"accessToken":"a","refreshToken":"r","accountId":"${ACCOUNT_ID}"}`,
    },
  };
  const preferences = {
    getItem: async key => preferenceItems[key] ?? null,
    setItem: async () => {},
  };
  const secureStorage = createSecureStorage(
    { getGenericPassword: async ({ service }) => keychainItems[service] },
    preferences,
  );
  const storage = createSessionStorage({ preferences, secureStorage });
  expect(await storage.loadAccount()).toMatchObject({ id: ACCOUNT_ID });
  expect(await storage.loadOrphanedAccounts()).toMatchObject([
    { id: ACCOUNT_ID },
  ]);
  expect(await storage.loadTokens(ACCOUNT_ID)).toMatchObject({
    refreshToken: 'r',
  });

  const store = createPreferencesStore(preferences, ['en']);
  await store.persist.rehydrate();
  expect(store.getState()).toMatchObject(
    JSON.parse(preferenceItems.preferences).state,
  );
});

test('the backup file restores', async () => {
  const database = await openTestDatabase();
  const file = createPickedFile('backup.jsonl', readSample('backup.jsonl'));
  await restoreBackup(database, await readBackup(file, {}), {
    includeDeleted: false,
  });
  expect(await readRecords(database)).toMatchObject(EXPECTED_RECORDS);
});

describeWithPostgres('the backend database', () => {
  const { DATABASE_URL } = process.env;
  let storage;
  let backend;

  beforeAll(async () => {
    storage = await openTemporarySchema(
      DATABASE_URL,
      readSample('backend.sql'),
    );
    backend = createTestBackend({ storage });
    // Within the lifetime of the sample's session.
    backend.advanceTime(Date.UTC(2027, 5) - Date.now());
  });
  afterAll(() => backend.close());

  test('migrates to the schema of a new one', async () => {
    async function readSchema({ database }) {
      const { rows } = await sql`
        SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
          FROM information_schema.columns WHERE table_schema = current_schema()
        UNION SELECT replace(indexdef, current_schema(), '')
          FROM pg_indexes WHERE schemaname = current_schema()
        UNION SELECT conname || pg_get_constraintdef(oid)
          FROM pg_constraint WHERE connamespace = current_schema()::regnamespace
        ORDER BY 1
      `.execute(database);
      return rows;
    }
    const newStorage = await openTemporarySchema(DATABASE_URL);
    const expectedSchema = await readSchema(newStorage).finally(
      newStorage.close,
    );
    expect(await readSchema(storage)).toEqual(expectedSchema);
  });

  test('keeps its session and records', async () => {
    const response = await backend.sendRequest('POST', '/auth/refresh', {
      refreshToken: REFRESH_TOKEN,
    });
    expect(
      await transferSampleRecords(backend, response.json().accessToken),
    ).toMatchObject(EXPECTED_RECORDS);
  });

  test('keeps its credentials, machine names and catalogs', async () => {
    const identity = { issuer: 'https://id.example.com', subject: 'sample' };
    expect(
      await backend.repositories.accounts.findByIdentity(identity),
    ).toMatchObject({ id: ACCOUNT_ID });
    const login = await backend.sendRequest('POST', '/auth/login', {
      email: 'sample@example.com',
      password: 'sample password',
    });
    const sendRequest = backend.createSender(login.json().accessToken);
    const record = buildMachine({ name: 'KUBOTA 60' });
    expectRefusal(
      await sendRequest('POST', '/machines', { record }),
      409,
      'duplicate_name',
    );
    for (const url of ['/dealers', '/support-items']) {
      expect((await sendRequest('GET', url)).json().entries).toMatchObject([
        { id: '1' },
      ]);
    }
  });
});
