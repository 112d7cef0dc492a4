import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { TrackPoint } from '@furrowline/contracts';
import { buildSync } from 'esbuild';
import { createRandom } from '../simulator/random';
import { createNodeDatabaseOpener } from './database';
import { JobFixture } from './JobFixture';

/** Beyond the first sealed track chunk and the first coverage checkpoint. */
const MAX_KILL_POINT_COUNT = 4500;

export interface KillOutcome {
  /** The result of SQLite's `integrity_check`. */
  integrity: unknown;
  lostPointCount: number;
  isCoverageRestored: boolean;
  isResumeOffered: boolean;
}

/** Returns the points that the process had committed when SIGKILL reached it. */
async function recordUntilKilled(
  scriptPath: string,
  directory: string,
  pointCount: number,
): Promise<TrackPoint[]> {
  const child = spawn(process.execPath, [scriptPath, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const points: TrackPoint[] = [];
  // The child runs on meanwhile, so the signal arrives at an arbitrary instruction.
  createInterface({ input: child.stdout }).on('line', line => {
    if (points.push(JSON.parse(line)) === pointCount) {
      child.kill('SIGKILL');
    }
  });
  const [exitCode, signal] = await once(child, 'close');
  if (signal !== 'SIGKILL') {
    throw new Error(`Recording process ended with exitCode ${exitCode}`);
  }
  return points;
}

async function checkIntegrity(directory: string): Promise<unknown> {
  // The database sorts before its -shm and -wal files.
  const [fileName] = readdirSync(directory).sort();
  const connection = await createNodeDatabaseOpener(directory)(fileName);
  const [row] = await connection.execute(
    'SELECT * FROM pragma_integrity_check',
  );
  await connection.close();
  return row.integrity_check;
}

async function inspectDatabase(
  directory: string,
  committedPoints: TrackPoint[],
): Promise<KillOutcome> {
  const fixture = new JobFixture({
    openDatabase: createNodeDatabaseOpener(directory),
  });
  await fixture.openDatabase();
  await fixture.launchApp();
  const { job, track } = await fixture.readStoredJob();
  const { state, progress } = fixture.state;
  await fixture.waitForGuidance();
  await fixture.moveToApproach();
  const blocker = await fixture.tapStart();
  await fixture.controller.dispose();
  await fixture.database.close();
  return {
    integrity: await checkIntegrity(directory),
    lostPointCount: committedPoints.filter(
      ({ sequenceNumber, lat, lon, t }) =>
        track.lat[sequenceNumber] !== lat ||
        track.lon[sequenceNumber] !== lon ||
        track.t[sequenceNumber] !== t,
    ).length,
    isCoverageRestored: progress?.areaHa === job.areaHa,
    isResumeOffered:
      (state === 'interrupted' || state === 'paused') && blocker === null,
  };
}

/** Bundles the script `name` of this directory, and returns the bundle's path. */
export function bundleProcess(name: string): string {
  const scriptPath = path.resolve(`.cache/${name}.${process.pid}.js`);
  buildSync({
    entryPoints: [path.join(__dirname, `${name}.ts`)],
    outfile: scriptPath,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    logLevel: 'error',
  });
  return scriptPath;
}

/** Kills a recording process `trialCount` times, and reopens its database after each. */
export async function runKillTrials(
  trialCount: number,
): Promise<KillOutcome[]> {
  const scriptPath = bundleProcess('recordingProcess');
  const { nextUniform } = createRandom(trialCount);
  const outcomes: KillOutcome[] = [];
  while (outcomes.length < trialCount) {
    const directory = mkdtempSync(path.join(tmpdir(), 'furrowline-kill-'));
    const pointCount = Math.ceil(nextUniform() ** 3 * MAX_KILL_POINT_COUNT);
    try {
      const points = await recordUntilKilled(scriptPath, directory, pointCount);
      outcomes.push(await inspectDatabase(directory, points));
    } finally {
      rmSync(directory, { recursive: true });
    }
  }
  rmSync(scriptPath);
  return outcomes;
}
