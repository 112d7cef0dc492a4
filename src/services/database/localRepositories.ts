import { latLonSchema } from '@furrowline/contracts';
import type { SqlValue } from '../../platform/ports/database';
import type {
  LocalValueRepository,
  RecordingRepository,
} from './AccountDatabase';
import { selectJson } from './recordRows';
import type { SqlStore } from './sqlStore';

const SELECT_VALUE = 'SELECT value AS data FROM local_values WHERE key = ?';

export function createLocalValueRepository(
  store: SqlStore,
): LocalValueRepository {
  function setValue(key: string, value: SqlValue): Promise<void> {
    return store.runTransaction(transaction => {
      transaction.addStatement('REPLACE INTO local_values VALUES (?, ?)', [
        key,
        value,
      ]);
      transaction.writtenValues.push(['localValues', key]);
    });
  }

  return {
    getJson: async <T>(key: string) =>
      (await selectJson<T>(store, SELECT_VALUE, [key]))[0] ?? null,
    setJson: (key, value) => setValue(key, JSON.stringify(value ?? null)),
    async getBytes(key) {
      const [row] = await store.select<{ data: Uint8Array }>(SELECT_VALUE, [
        key,
      ]);
      return row?.data ?? null;
    },
    setBytes: setValue,
    deleteByPrefix: keyPrefix =>
      store.commitStatement(
        'DELETE FROM local_values WHERE instr(key, ?) = 1',
        [keyPrefix],
      ),
  };
}

export function createRecordingRepository(
  store: SqlStore,
): RecordingRepository {
  return {
    async appendPoint(recordingKey, point) {
      const { lat, lon } = latLonSchema.parse(point);
      await store.commitStatement(
        'INSERT INTO recording_points (recording_key, lat, lon) VALUES (?, ?, ?)',
        [recordingKey, lat, lon],
      );
    },
    readPoints: recordingKey =>
      store.runTransaction(transaction =>
        transaction.select(
          'SELECT lat, lon FROM recording_points WHERE recording_key = ? ORDER BY id',
          [recordingKey],
        ),
      ),
    delete: keyPattern =>
      store.commitStatement(
        'DELETE FROM recording_points WHERE recording_key GLOB ?',
        [keyPattern],
      ),
  };
}
