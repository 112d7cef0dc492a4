import { sliceTrack } from '@furrowline/contracts';
import { openTestDatabase } from '../../../dev/testing/database';
import {
  buildField,
  buildJob,
  buildJobSnapshot,
  buildTrack,
  buildTrackPoint,
} from '../../../dev/testing/records';
import { recordTrackPoints } from '../../../dev/testing/syncDevice';
import { RecordNotFoundError } from './errors';

const METRICS = {
  distanceWorkedM: 1,
  areaHa: 0.1,
  avgErrorCm: 2,
  durationMs: 300,
};
const { id, ...job } = buildJob({ state: 'running' });
let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.jobs.create({ id, ...job }, buildJobSnapshot());
});
afterEach(() => database.close());

test('a track and its metrics read the same before and after sealing', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await recordTrackPoints(database, id, 10);
  const unsealedTrack = await database.tracks.readTrack(id);
  await recordTrackPoints(database, id, 1020);
  const track = await database.tracks.readTrack(id);
  const metrics = { distanceWorkedM: 514.5, areaHa: 1.029 };

  expect(await database.replica.readChunks(id, 0, 9)).toMatchObject([
    { pointCount: 1024 },
  ]);
  expect(sliceTrack(track, 0, 10)).toEqual(unsealedTrack);
  expect(track.t).toEqual(buildTrack(1030).t);
  expect(track.lat[1023]).toBeCloseTo(buildTrackPoint(1023).lat, 8);
  expect(await database.jobs.get(id)).toMatchObject({
    ...metrics,
    trackPointCount: 1030,
  });
  expect(await database.jobs.getTotals()).toMatchObject(metrics);
  expect(listener).not.toHaveBeenCalled();

  await database.jobs.update(id, { state: 'stopped', durationMs: 7 });
  expect(await database.tracks.readTrack(id)).toEqual(track);
  expect(await database.jobs.get(id)).toMatchObject({
    ...metrics,
    durationMs: 7,
  });
});

test('a point commits ahead of writes that were queued before it', async () => {
  const commits = [];
  const createField = () =>
    database.fields.create(buildField()).then(() => commits.push('field'));
  await Promise.all([
    createField(),
    createField(),
    database.tracks
      .appendPoint(id, buildTrackPoint(0), METRICS)
      .then(() => commits.push('point')),
  ]);
  expect(commits).toEqual(['field', 'point', 'field']);
});

test.each([
  [buildTrackPoint(0), METRICS, 'sequenceNumber must be 1, received 0'],
  [buildTrackPoint(2), METRICS, 'sequenceNumber must be 1, received 2'],
  [
    buildTrackPoint(1, { lat: NaN }),
    METRICS,
    'lat must be within -90..90, received NaN',
  ],
  [buildTrackPoint(1), { ...METRICS, areaHa: NaN }, 'areaHa'],
])(
  'an invalid point %# is refused, and recording continues',
  async (point, metrics, message) => {
    await recordTrackPoints(database, id, 1);
    await expect(
      database.tracks.appendPoint(id, point, metrics),
    ).rejects.toThrow(message);
    await recordTrackPoints(database, id, 1);
    expect((await database.tracks.readTrack(id)).t).toEqual(buildTrack(2).t);
  },
);

test('deleting a job removes its snapshot and track', async () => {
  await recordTrackPoints(database, id, 3);
  await database.jobs.delete(id);
  expect(await database.jobs.getSnapshot(id)).toBeNull();
  expect((await database.tracks.readTrack(id)).pointCount).toBe(0);
  await expect(recordTrackPoints(database, id, 1)).rejects.toThrow(
    RecordNotFoundError,
  );
});
