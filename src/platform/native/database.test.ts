import { createNodeDatabaseOpener } from '../../../dev/testing/database';
import { createDatabaseOpener, type SqliteLibrary } from './database';

test('opens the named file, returns blobs as bytes and commits a batch natively', async () => {
  const rows = [
    { name: 'a', count: 1, note: null, bytes: Uint8Array.of(1, 2).buffer },
  ];
  const database = {
    execute: jest.fn(async () => ({ rowsAffected: 0, rows })),
    executeBatch: jest.fn(async () => ({ rowsAffected: 0 })),
    closeAsync: jest.fn(async () => {}),
  };
  const sqlite: SqliteLibrary = { openAsync: jest.fn(async () => database) };

  const connection = await createDatabaseOpener(sqlite)('account.sqlite');
  expect(sqlite.openAsync).toHaveBeenCalledWith({ name: 'account.sqlite' });
  expect(await connection.execute('SELECT ?', [1])).toEqual([
    { name: 'a', count: 1, note: null, bytes: Uint8Array.of(1, 2) },
  ]);
  await connection.executeBatch([['DELETE FROM jobs', []]]);
  expect(database.executeBatch).toHaveBeenCalledWith([
    ['DELETE FROM jobs', []],
  ]);
  await connection.close();
  expect(database.closeAsync).toHaveBeenCalled();
});

test('a connection needs no temporary directory', async () => {
  const MEMORY_TEMP_STORE = 2;
  const connection = await createNodeDatabaseOpener()('account.sqlite');
  expect(await connection.execute('SELECT * FROM pragma_temp_store')).toEqual([
    { temp_store: MEMORY_TEMP_STORE },
  ]);
  await connection.close();
});
