// Drives a job into the database in the directory argv[2] until it is killed,
// and prints each track point as a line of JSON once its commit has returned.
import { writeSync } from 'node:fs';
import { createNodeDatabaseOpener } from './database';
import { JobFixture } from './JobFixture';
import { buildRectangle } from './records';

class ReportingFixture extends JobFixture {
  override async openDatabase(): Promise<void> {
    await super.openDatabase();
    const { tracks } = this.database;
    const { appendPoint } = tracks;
    tracks.appendPoint = async (jobId, point, metrics) => {
      await appendPoint(jobId, point, metrics);
      writeSync(1, `${JSON.stringify(point)}\n`);
    };
  }
}

void ReportingFixture.createRunning({
  openDatabase: createNodeDatabaseOpener(process.argv[2]),
  field: { boundary: buildRectangle(1000, 100) },
}).then(fixture => fixture.driveToCompletion());
