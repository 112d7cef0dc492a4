import { TextDecoder as StreamDecoder } from '@exodus/bytes/encoding.js';
import {
  MAX_RECORD_LENGTH,
  type Field,
  type Job,
  type Machine,
  type Path,
} from '@furrowline/contracts';
import {
  BACKUP_SIGNATURE_SIZE_BYTES,
  isBackupHeader,
  parseBackupLine,
  type BackupEntry,
} from '../../domain/formats/backup/backupFormat';
import { ImportError, locateError } from '../../domain/formats/ImportError';
import type { RunTaskOptions } from '../../domain/tasks';
import type { PickedFile } from '../../platform/ports/files';
import { readFileChunks } from './readFileChunks';

/** A job's line holds its snapshot and its track. */
const MAX_LINE_LENGTH = 2 * MAX_RECORD_LENGTH;

/** The records of a validated backup. Snapshots and tracks stay in `file`. */
export interface Backup {
  file: PickedFile;
  createdAt: string;
  machines: Machine[];
  fields: Field[];
  paths: Path[];
  jobs: Job[];
}

export async function isBackupFile(file: PickedFile): Promise<boolean> {
  return isBackupHeader(await file.readBytes(0, BACKUP_SIGNATURE_SIZE_BYTES));
}

/** Passes each entry of `file`, with the length of its line, to `onEntry`. */
export async function readBackupEntries(
  file: PickedFile,
  { signal, onProgress }: RunTaskOptions,
  onEntry: (entry: BackupEntry, lineLength: number) => void | Promise<void>,
): Promise<void> {
  const decoder = new StreamDecoder();
  let partialLine = '';
  await readFileChunks(file, signal, async (chunk, offset) => {
    const isLastChunk = offset + chunk.length >= file.sizeBytes;
    const lines = decoder.decode(chunk, { stream: !isLastChunk }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = isLastChunk ? '' : lines.pop()!;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new ImportError('damagedFile');
    }
    for (const line of lines.filter(text => text.trim() !== '')) {
      await onEntry(parseBackupLine(line), line.length);
    }
    onProgress?.((offset + chunk.length) / file.sizeBytes);
  });
}

/** Validates the whole of `file`, of any size, and returns its records. */
export async function readBackup(
  file: PickedFile,
  options: RunTaskOptions = {},
): Promise<Backup> {
  const backup: Backup = {
    file,
    createdAt: '',
    machines: [],
    fields: [],
    paths: [],
    jobs: [],
  };
  const entryKeys = new Set<string>();
  let isComplete = false;
  try {
    await readBackupEntries(file, options, entry => {
      const key =
        'record' in entry ? `${entry.type} ${entry.record.id}` : entry.type;
      if (entryKeys.has(key)) {
        throw new ImportError('damagedFile');
      }
      isComplete =
        entry.type === 'trailer' &&
        entry.entryCount === entryKeys.size &&
        entryKeys.has('header');
      entryKeys.add(key);
      if (entry.type === 'header') {
        backup.createdAt = entry.createdAt;
      } else if (entry.type === 'job') {
        const trackPointCount = entry.track.pointCount;
        backup.jobs.push({ ...entry.record, trackPointCount });
      } else if (entry.type !== 'trailer') {
        (backup[`${entry.type}s`] as (typeof entry.record)[]).push(
          entry.record,
        );
      }
    });
    if (!isComplete) {
      throw new ImportError('damagedFile');
    }
  } catch (error) {
    throw locateError(error, { fileName: file.name });
  }
  return backup;
}
