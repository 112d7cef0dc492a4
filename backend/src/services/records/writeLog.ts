import { SyncErrorCode } from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import type {
  RecordReader,
  WriteStamp,
} from '../../repositories/RecordRepository';

export function formatCursor({ version, writeId }: WriteStamp): string {
  return `${version}.${writeId}`;
}

/** Rejects with 410 when the log lacks the write that `cursor` points at, as it does after a restore. */
export async function verifyCursor(
  reader: RecordReader,
  latestWrite: WriteStamp | undefined,
  cursor: string | undefined,
): Promise<void> {
  if (cursor !== undefined) {
    const version = Number.parseInt(cursor, 10);
    const write =
      version === latestWrite?.version
        ? latestWrite
        : await reader.findWrite(version);
    if (!write || formatCursor(write) !== cursor) {
      throw new HttpError(
        410,
        SyncErrorCode.unknownCursor,
        `cursor ${cursor} is not in the write log of the account`,
      );
    }
  }
}
