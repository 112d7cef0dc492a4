import { convertPointsToTrack, TrackFlag } from '@furrowline/contracts';
import {
  buildPosition,
  buildTrack,
  buildTrackPoint,
  TEST_ORIGIN,
} from '../../../../dev/testing/records';
import { computeRingAreaM2 } from '../../../domain/geodesy/geodesic';
import { MAX_ZOOM } from '../../../platform/ports/map';
import { projectToScreen } from '../projection';
import { buildPathData } from '../svg/svgPaths';
import { buildFieldSource } from './field';
import { buildGridSource, getCentreTile } from './grid';
import { buildRouteSource } from './route';
import { buildPointsSource } from './shapes';
import { buildTrackSource, createLiveTrackBuilder } from './track';

const tabletViewport = {
  centre: TEST_ORIGIN,
  zoom: 18,
  bearingDeg: 0,
  width: 1280,
  height: 800,
};

function getCoordinates(scene, kind) {
  return scene
    .flatMap(source => source.data.features)
    .filter(feature => feature.properties.kind === kind)
    .flatMap(feature => feature.geometry.coordinates);
}

function computeSwathAreaM2(scene) {
  return getCoordinates(scene, 'swath').reduce(
    (areaM2, [ring]) =>
      areaM2 + computeRingAreaM2(ring.map(([lon, lat]) => ({ lat, lon }))),
    0,
  );
}

/** `rows` are `[eastM, northM, flags]`. */
function createTrackFromRows(rows) {
  return convertPointsToTrack(
    rows.map(([eastM, northM, flags], index) =>
      buildTrackPoint(index, { ...buildPosition(eastM, northM), flags }),
    ),
  );
}

test('the grid surrounds a tablet screen at any bearing, up to MAX_ZOOM', () => {
  const radius = Math.hypot(640, 400);
  for (let zoom = 5; zoom <= MAX_ZOOM; zoom += 0.5) {
    const viewport = { ...tabletViewport, zoom };
    const points = getCoordinates(
      [buildGridSource(getCentreTile(viewport))],
      'grid',
    )
      .flat()
      .map(([lon, lat]) => projectToScreen(viewport, { lat, lon }));
    for (const offsets of [
      points.map(({ x }) => x - 640),
      points.map(({ y }) => y - 400),
    ]) {
      expect(
        Math.min(-Math.min(...offsets), Math.max(...offsets)),
      ).toBeGreaterThan(radius);
      expect(Math.min(...offsets.map(Math.abs))).toBeLessThan(65);
    }
  }
});

test('a boundary of fewer than three vertices builds no polygon', () => {
  const boundary = [buildPosition(0, 0), buildPosition(10, 0)];
  expect(
    buildFieldSource({ boundary: boundary.slice(0, 1) }).data.features,
  ).toEqual([]);
  expect(buildFieldSource({ boundary }).data.features).toMatchObject([
    { geometry: { type: 'MultiLineString' } },
  ]);
});

test('a route separates its segment kinds, with arrows in the travel direction', () => {
  const createSegment = (kind, reverse, startY, endY) => ({
    kind,
    reverse,
    passNumber: 0,
    points: [
      { x: 0, y: startY },
      { x: 0, y: endY },
    ],
  });
  const segments = [
    createSegment('pass', false, 50, 0),
    createSegment('turn', false, 0, -5),
    createSegment('turn', true, -5, 0),
    createSegment('manual', false, 0, 50),
  ];
  const scene = [
    buildRouteSource({ origin: TEST_ORIGIN, segments }, { spacingM: 3 }),
  ];
  for (const kind of [
    'work',
    'connection',
    'reverse',
    'manual',
    'arrow',
    'start',
  ]) {
    expect(getCoordinates(scene, kind)).toHaveLength(1);
  }
  const [[wing, tip]] = getCoordinates(scene, 'arrow');
  expect(tip[1]).toBeLessThan(wing[1]);
});

test('coverage is painted on working segments only, and no line spans a gap', () => {
  const track = createTrackFromRows([
    [0, 0, TrackFlag.gap],
    [0, 10, TrackFlag.working],
    [0, 20, 0],
    [0, 50, TrackFlag.gap | TrackFlag.working],
    [0, 60, TrackFlag.working],
  ]);
  const scene = [buildTrackSource(track, 3)];
  expect(computeSwathAreaM2(scene)).toBeCloseTo(60, 1);
  expect(getCoordinates(scene, 'track')).toHaveLength(3);
});

test('the swath of a circle has the area of its annulus', () => {
  const rows = Array.from({ length: 251 }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / 250;
    return [
      20 * Math.cos(angleRad),
      20 * Math.sin(angleRad),
      TrackFlag.working,
    ];
  });
  const areaM2 = computeSwathAreaM2([
    buildTrackSource(createTrackFromRows(rows), 4),
  ]);
  expect(areaM2 / (2 * Math.PI * 20 * 4)).toBeCloseTo(1, 2);
});

test('position noise at a standstill paints nothing beside or ahead of the swath', () => {
  const rows = Array.from({ length: 400 }, (_, index) =>
    index <= 20
      ? [0, index / 2, TrackFlag.working]
      : [
          0.05 * Math.sin(index),
          10 + 0.05 * Math.cos(index * 3),
          TrackFlag.working,
        ],
  );
  const latitudes = getCoordinates(
    [buildTrackSource(createTrackFromRows(rows), 12)],
    'swath',
  )
    .flat(2)
    .map(([, lat]) => lat);
  expect(Math.max(...latitudes)).toBeLessThan(buildPosition(0, 10.3).lat);
});

test('the live builder paints what the whole-track builder paints', () => {
  const track = buildTrack(9000);
  const buildLiveTrack = createLiveTrackBuilder(3);
  for (const pointCount of [0, 1, 127, 128, 129, 5000, 8192, 8193]) {
    buildLiveTrack({ ...track, pointCount });
  }
  const areaM2 = computeSwathAreaM2(buildLiveTrack(track));
  expect(areaM2 / computeSwathAreaM2([buildTrackSource(track, 3)])).toBeCloseTo(
    1,
    3,
  );
});

test('a new point replaces only the last, short source of a long track', () => {
  const track = buildTrack(20_001);
  const buildLiveTrack = createLiveTrackBuilder(3);
  const previousScene = buildLiveTrack({ ...track, pointCount: 20_000 });
  const changedSources = buildLiveTrack(track).filter(
    source => !previousScene.includes(source),
  );
  expect(changedSources).toHaveLength(1);
  expect(JSON.stringify(changedSources[0].data).length).toBeLessThan(1000);
});

test('SVG path data is in screen points', () => {
  const source = buildPointsSource('dealers', [TEST_ORIGIN]);
  expect(buildPathData(source, 'marker', tabletViewport)).toBe(
    'M640.0 400.0L640.0 400.0',
  );
});
