import { convertPointsToTrack, TrackFlag } from '@furrowline/contracts';
import { buildTrackPoint } from '../../../dev/testing/records';
import { computePassErrors } from './passErrors';
import { resolvePreset, toStartTimeBounds } from './period';

test('averages the absolute error of each pass, without its turns', () => {
  const points = [
    [3, -2, TrackFlag.working],
    [3, 4, TrackFlag.working],
    [0, 90, 0],
    [1, 1, TrackFlag.working],
  ].map(([passNumber, crossTrackCm, flags], index) =>
    buildTrackPoint(index, { passNumber, crossTrackCm, flags }),
  );
  expect(computePassErrors(convertPointsToTrack(points))).toEqual([
    { passNumber: 1, avgErrorCm: 1 },
    { passNumber: 3, avgErrorCm: 3 },
  ]);
});

test.each([
  ['today', '2026-01-03', '2026-01-04'],
  ['last7Days', '2025-12-28', '2026-01-04'],
  ['thisMonth', '2026-01-01', '2026-02-01'],
  ['lastMonth', '2025-12-01', '2026-01-01'],
  ['thisYear', '2026-01-01', '2027-01-01'],
  ['lastYear', '2025-01-01', '2026-01-01'],
])('%s spans whole local days', (preset, firstDay, nextDay) => {
  expect(
    toStartTimeBounds(resolvePreset(preset, new Date('2026-01-03T15:30'))),
  ).toEqual({
    startedFrom: new Date(`${firstDay}T00:00`).toISOString(),
    startedBefore: new Date(`${nextDay}T00:00`).toISOString(),
  });
});
