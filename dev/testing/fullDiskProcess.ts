// Drives a job into the database in the directory argv[2]. After argv[3] ms it
// stores argv[4] bytes, as an import would, and fills the file system. Once the
// job has paused, it prints the number of points recorded and kills itself.
import { appendFileSync, writeSync } from 'node:fs';
import path from 'node:path';
import { createNodeDatabaseOpener } from './database';
import { JobFixture } from './JobFixture';
import { buildRectangle } from './records';

const [directory, fillDelayMs, importByteCount] = process.argv.slice(2);

function fillFileSystem(): void {
  const block = new Uint8Array(2 ** 16);
  try {
    for (;;) {
      appendFileSync(path.join(directory, 'filler'), block);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') {
      throw error;
    }
  }
}

async function recordUntilFull(): Promise<void> {
  const fixture = await JobFixture.createRunning({
    openDatabase: createNodeDatabaseOpener(directory),
    field: { boundary: buildRectangle(300, 200) },
    path: { mode: 'auto' },
  });
  await fixture.clock.advance(Number(fillDelayMs));
  await fixture.database.localValues.setBytes(
    'import',
    new Uint8Array(Number(importByteCount)),
  );
  fillFileSystem();
  await fixture.waitUntil(state => state.pauseCause === 'storageFailed');
  writeSync(1, String(fixture.controller.getTracks()[0].pointCount));
  process.kill(process.pid, 'SIGKILL');
}

void recordUntilFull();
