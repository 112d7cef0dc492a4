// Builders of valid records. Each has a new id, and takes attributes to override.
import {
  convertPointsToTrack,
  DEFAULT_PATH_OPTIONS,
  fieldGeometrySchema,
  pathDefinitionSchema,
  TrackFlag,
  type BaseRecord,
  type Field,
  type Job,
  type JobSnapshot,
  type LatLon,
  type Machine,
  type Path,
  type Track,
  type TrackPoint,
  type WorkPreset,
} from '@furrowline/contracts';
import { v4 as generateUuid } from 'uuid';
import {
  computeFieldAreaM2,
  SQUARE_METRES_PER_HECTARE,
} from '../../src/domain/geodesy/geodesic';
import { createLocalPlane } from '../../src/domain/geodesy/localPlane';

export const TEST_ORIGIN: LatLon = { lat: 37.8, lon: 139 };
export const TEST_DEVICE_ID = '00000000-0000-4000-8000-000000000002';

const TEST_TIMESTAMP = '2026-04-01T00:00:00.000Z';
const testPlane = createLocalPlane(TEST_ORIGIN);

/** Returns the position `eastM` and `northM` from `TEST_ORIGIN`. */
export function buildPosition(eastM: number, northM: number): LatLon {
  return testPlane.toLatLon({ x: eastM, y: northM });
}

/** Returns a rectangle whose south-west corner is `TEST_ORIGIN`. */
export function buildRectangle(eastM: number, northM: number): LatLon[] {
  return [
    buildPosition(0, 0),
    buildPosition(eastM, 0),
    buildPosition(eastM, northM),
    buildPosition(0, northM),
  ];
}

function buildBaseRecord(): BaseRecord {
  return { id: generateUuid(), createdAt: TEST_TIMESTAMP, deletedAt: null };
}

/** Returns a calibrated tractor with a 3 m implement. */
export function buildMachine(overrides: Partial<Machine> = {}): Machine {
  return {
    ...buildBaseRecord(),
    name: 'Tractor',
    type: 'tractor',
    terminalId: 'FL-0001',
    implementWidthM: 3,
    antennaOffsetXM: 0,
    antennaOffsetYM: 0,
    antennaOffsetZM: 2.5,
    frontOverhangM: 3,
    calibrated: true,
    settings: {
      steeringGain: 1,
      lookAheadM: 3,
      maxSpeedKmh: 6,
      wheelbaseM: 2.1,
      minTurnRadiusM: 3.5,
      syncedToTerminal: true,
    },
    calibration: {
      steerCentreDeg: 0,
      headingBiasDeg: 0,
      leftLimitDeg: 45,
      rightLimitDeg: 45,
      performedAt: TEST_TIMESTAMP,
    },
    presets: [],
    ...overrides,
  };
}

export function buildWorkPreset(
  overrides: Partial<WorkPreset> = {},
): WorkPreset {
  return {
    id: generateUuid(),
    name: 'Rotary',
    workType: 'tillage',
    implementWidthM: 2,
    overlapM: 0,
    rearOverhangM: 1,
    allowReverse: true,
    ...overrides,
  };
}

/** Returns a field of 30 m east by 100 m north. */
export function buildField(overrides: Partial<Field> = {}): Field {
  const { boundary = buildRectangle(30, 100), obstacles = [] } = overrides;
  return {
    ...buildBaseRecord(),
    name: 'North paddy',
    boundary,
    obstacles,
    entrance: null,
    areaHa: computeFieldAreaM2(boundary, obstacles) / SQUARE_METRES_PER_HECTARE,
    boundarySource: 'driven',
    isAccuracyAcknowledged: true,
    ...overrides,
  };
}

/** Returns a straight path that runs north along the middle of the default field. */
export function buildPath(overrides: Partial<Path> = {}): Path {
  const [pointA, pointB] = [buildPosition(15, 10), buildPosition(15, 90)];
  return {
    ...buildBaseRecord(),
    fieldId: generateUuid(),
    name: 'AB line',
    mode: 'straight',
    pointA,
    pointB,
    headingDeg: null,
    lengthM: null,
    sourcePoints: [],
    options: DEFAULT_PATH_OPTIONS,
    polyline: [pointA, pointB],
    spacingM: 3,
    previewMachineId: null,
    previewPresetId: null,
    source: null,
    ...overrides,
  };
}

/** Returns a completed job without track points. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...buildBaseRecord(),
    machineId: generateUuid(),
    fieldId: generateUuid(),
    pathId: generateUuid(),
    presetId: null,
    deviceId: TEST_DEVICE_ID,
    continuedJobId: null,
    state: 'completed',
    startedAt: TEST_TIMESTAMP,
    endedAt: '2026-04-01T00:20:00.000Z',
    distanceWorkedM: 900,
    areaHa: 0.27,
    avgErrorCm: 1.8,
    durationMs: 1_200_000,
    trackPointCount: 0,
    workType: null,
    note: '',
    machineName: 'Tractor',
    fieldName: 'North paddy',
    pathName: 'AB line',
    implementWidthM: 3,
    outline: buildRectangle(30, 100),
    ...overrides,
  };
}

/** Returns the default field and path, with a route of one pass. */
export function buildJobSnapshot(
  overrides: Partial<JobSnapshot> = {},
): JobSnapshot {
  const points = [
    { x: 15, y: 10 },
    { x: 15, y: 90 },
  ];
  return {
    field: fieldGeometrySchema.parse(buildField()),
    path: pathDefinitionSchema.parse(buildPath()),
    vehicle: {
      implementWidthM: 3,
      overlapM: 0,
      turnRadiusM: 3.5,
      frontOverhangM: 3,
      rearOverhangM: 1.5,
      allowReverse: true,
      maxSpeedKmh: 6,
    },
    route: {
      origin: TEST_ORIGIN,
      segments: [{ kind: 'pass', reverse: false, passNumber: 1, points }],
    },
    ...overrides,
  };
}

/** Returns a point of a drive back and forth on 80 m passes, 0.5 m after the previous one. */
export function buildTrackPoint(
  sequenceNumber: number,
  overrides: Partial<TrackPoint> = {},
): TrackPoint {
  const passIndex = Math.floor(sequenceNumber / 160);
  const alongPassM = (sequenceNumber % 160) / 2;
  return {
    sequenceNumber,
    ...buildPosition(
      1.5 + 3 * passIndex,
      passIndex % 2 === 0 ? 10 + alongPassM : 90 - alongPassM,
    ),
    t: Date.parse(TEST_TIMESTAMP) + 300 * sequenceNumber,
    crossTrackCm: ((sequenceNumber % 41) - 20) / 10,
    passNumber: passIndex + 1,
    flags: alongPassM === 0 ? TrackFlag.gap : TrackFlag.working,
    ...overrides,
  };
}

export function buildTrack(pointCount: number): Track {
  return convertPointsToTrack(
    Array.from({ length: pointCount }, (_, index) => buildTrackPoint(index)),
  );
}
