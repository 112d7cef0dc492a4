import type { AccountDatabase } from '../../src/services/database/AccountDatabase';
import {
  writeBackup,
  type BackupResult,
} from '../../src/services/export/writeBackup';
import { readBackup } from '../../src/services/import/readBackup';
import { restoreBackup } from '../../src/services/import/restoreBackup';
import { createPickedFile } from './pickedFile';

export async function exportText(
  database: AccountDatabase,
  downloadJobs = async (): Promise<void> => {},
  signal?: AbortSignal,
): Promise<BackupResult & { text: string }> {
  let text = '';
  const result = await writeBackup(
    { database, sync: { downloadJobs } },
    {
      createdAt: '2026-05-01T00:00:00.000Z',
      signal,
      async appendText(part) {
        text += part;
      },
    },
  );
  return { ...result, text };
}

export async function restoreText(
  database: AccountDatabase,
  text: string,
  options: Partial<Parameters<typeof restoreBackup>[2]> = {},
): Promise<void> {
  await restoreBackup(
    database,
    await readBackup(createPickedFile('backup.jsonl', text)),
    { includeDeleted: false, ...options },
  );
}
