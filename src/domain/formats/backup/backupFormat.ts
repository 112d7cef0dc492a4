// A backup is JSON Lines, so that it is written and read one record at a time.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  assertValidTrack,
  concatenateTracks,
  decodeTrackChunk,
  fieldSchema,
  jobSchema,
  jobSnapshotSchema,
  machineSchema,
  pathSchema,
  timestampSchema,
  type Track,
} from '@furrowline/contracts';
import { z } from 'zod';
import { ImportError } from '../ImportError';
import { checkFormatVersion, isJsonObject } from '../json/jsonValue';
import { decodeText } from '../sourceFile';

const FORMAT_NAME = 'furrowline-backup';
const FORMAT_VERSION = 1;
export const BACKUP_SIGNATURE_SIZE_BYTES = 128;

function decodeTrack(chunks: string[]): Track {
  const track = concatenateTracks(
    chunks.map(chunk => decodeTrackChunk(fromBase64(chunk))),
  );
  assertValidTrack(track);
  return track;
}

const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('header'), createdAt: timestampSchema }),
  z.object({ type: z.literal('machine'), record: machineSchema }),
  z.object({ type: z.literal('field'), record: fieldSchema }),
  z.object({ type: z.literal('path'), record: pathSchema }),
  z.object({
    type: z.literal('job'),
    record: jobSchema,
    snapshot: jobSnapshotSchema,
    track: z.array(z.string()).transform(decodeTrack),
  }),
  /** `entryCount` is the number of entries before it, which exposes a truncated file. */
  z.object({ type: z.literal('trailer'), entryCount: z.int() }),
]);
export type BackupEntry = z.infer<typeof entrySchema>;

type JobEntry = Extract<BackupEntry, { type: 'job' }>;
/** An entry whose track is still in its stored chunks. */
export type EncodedBackupEntry =
  | Exclude<BackupEntry, JobEntry>
  | (Omit<JobEntry, 'track'> & { track: { bytes: Uint8Array }[] });

/** Returns whether a file that starts with `bytes` is a backup. */
export function isBackupHeader(bytes: Uint8Array): boolean {
  return decodeText(bytes.subarray(0, BACKUP_SIGNATURE_SIZE_BYTES))
    .replace(/\s/g, '')
    .includes(`"format":"${FORMAT_NAME}"`);
}

export function formatBackupLine(entry: EncodedBackupEntry): string {
  let value: object = entry;
  if (entry.type === 'header') {
    value = { format: FORMAT_NAME, version: FORMAT_VERSION, ...entry };
  } else if (entry.type === 'job') {
    value = {
      ...entry,
      track: entry.track.map(({ bytes }) => toBase64(bytes)),
    };
  }
  return `${JSON.stringify(value)}\n`;
}

export function parseBackupLine(line: string): BackupEntry {
  try {
    const value: unknown = JSON.parse(line);
    if (isJsonObject(value) && value.format === FORMAT_NAME) {
      checkFormatVersion(value.version, FORMAT_VERSION);
    }
    return entrySchema.parse(value);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damagedFile');
  }
}
