import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  createNodeDatabaseOpener,
  openTestDatabase,
  TEST_ACCOUNT_ID,
} from '../../../dev/testing/database';
import { buildField } from '../../../dev/testing/records';
import { UnsupportedSchemaVersionError } from './errors';
import { migrateDatabase, MIGRATIONS } from './migrations';
import {
  eraseAccountDatabase,
  getDatabaseFileName,
} from './openAccountDatabase';

const fileName = getDatabaseFileName(TEST_ACCOUNT_ID);
const field = buildField();
let directory;
let openDatabase;

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'furrowline-'));
  openDatabase = createNodeDatabaseOpener(directory);
  const database = await openTestDatabase({ openDatabase });
  await database.fields.create(field);
  await database.close();
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

function readAllFiles() {
  return Buffer.concat(
    fs
      .readdirSync(directory)
      .map(name => fs.readFileSync(path.join(directory, name))),
  );
}

async function listFields(accountId = TEST_ACCOUNT_ID) {
  const database = await openTestDatabase({ openDatabase, accountId });
  return database.fields.list().finally(database.close);
}

test('records persist for their account, and another account sees none of them', async () => {
  expect(await listFields()).toEqual([field]);
  expect(await listFields(randomUUID())).toEqual([]);
});

test('commits use WAL with full synchronisation', async () => {
  const connection = await openDatabase(fileName);
  await migrateDatabase(connection);
  expect(
    await connection.execute(
      'SELECT * FROM pragma_journal_mode, pragma_synchronous',
    ),
  ).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  await connection.close();
});

test('a newer schema is refused, and its file is left untouched', async () => {
  const connection = await openDatabase(fileName);
  await migrateDatabase(connection, [
    ...MIGRATIONS,
    ['CREATE TABLE crops (name TEXT)'],
  ]);
  await connection.close();
  const bytes = readAllFiles();

  await expect(listFields()).rejects.toThrow(UnsupportedSchemaVersionError);
  expect(readAllFiles().equals(bytes)).toBe(true);
});

test('a failed migration is rolled back whole', async () => {
  const connection = await openDatabase(fileName);
  const migrations = [...MIGRATIONS, ['DELETE FROM fields', 'INVALID']];
  await expect(migrateDatabase(connection, migrations)).rejects.toMatchObject({
    message: expect.stringContaining('syntax error'),
  });
  await connection.close();
  expect(await listFields()).toEqual([field]);
});

test('erasing leaves no record in any file', async () => {
  expect(readAllFiles().includes(field.name)).toBe(true);
  await eraseAccountDatabase({ openDatabase, accountId: TEST_ACCOUNT_ID });
  expect(readAllFiles().includes(field.name)).toBe(false);
  expect(await listFields()).toEqual([]);
});
