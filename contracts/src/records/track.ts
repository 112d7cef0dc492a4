/** Bit flags of a track point. */
export const TrackFlag = {
  /** No segment joins the previous point to this one: a start, a resume or a link gap. */
  gap: 1,
  /** The segment that ends at this point is on a pass or a headland lap. */
  working: 2,
  /** The working segment is a headland lap. */
  headland: 4,
  reverse: 8,
} as const;

export interface TrackPoint {
  /** Consecutive from 0 within a job. */
  sequenceNumber: number;
  /** Stored with a resolution of 1e-8 degrees. */
  lat: number;
  lon: number;
  /** Unix time in whole milliseconds. */
  t: number;
  /** Stored with a resolution of 0.1 cm. */
  crossTrackCm: number;
  /** `passNumber` of the route segment being driven. */
  passNumber: number;
  flags: number;
}

/** A whole track in columns, indexed by sequence number. */
export interface Track {
  pointCount: number;
  lat: Float64Array;
  lon: Float64Array;
  t: Float64Array;
  crossTrackCm: Float64Array;
  passNumber: Uint32Array;
  flags: Uint8Array;
}

export const TRACK_UNITS_PER_DEGREE = 1e8;
export const TRACK_UNITS_PER_CM = 10;

type TrackColumn = Exclude<keyof Track, 'pointCount'>;

const COLUMN_RANGES: Record<TrackColumn, [min: number, max: number]> = {
  lat: [-90, 90],
  lon: [-180, 180],
  t: [0, Date.UTC(9999, 0)],
  crossTrackCm: [-1e10, 1e10],
  passNumber: [0, 0xffffffff],
  flags: [0, 0xff],
};
const TRACK_COLUMNS = Object.keys(COLUMN_RANGES) as TrackColumn[];

/** Returns a track of `pointCount` zeroed points. */
export function createTrack(pointCount: number): Track {
  return {
    pointCount,
    lat: new Float64Array(pointCount),
    lon: new Float64Array(pointCount),
    t: new Float64Array(pointCount),
    crossTrackCm: new Float64Array(pointCount),
    passNumber: new Uint32Array(pointCount),
    flags: new Uint8Array(pointCount),
  };
}

export function convertPointsToTrack(
  points: Pick<TrackPoint, TrackColumn>[],
): Track {
  const track = createTrack(points.length);
  for (const name of TRACK_COLUMNS) {
    track[name].set(points.map(point => point[name]));
  }
  return track;
}

export function concatenateTracks(parts: Track[]): Track {
  const track = createTrack(
    parts.reduce((sum, part) => sum + part.pointCount, 0),
  );
  let offset = 0;
  for (const part of parts) {
    for (const name of TRACK_COLUMNS) {
      track[name].set(part[name].subarray(0, part.pointCount), offset);
    }
    offset += part.pointCount;
  }
  return track;
}

/** Returns a view of the points from index `start` up to, but excluding, `end`. */
export function sliceTrack(track: Track, start: number, end: number): Track {
  const columns = Object.fromEntries(
    TRACK_COLUMNS.map(name => [name, track[name].subarray(start, end)]),
  );
  return { ...track, ...columns, pointCount: columns.lat.length };
}

function assertColumnRange(name: TrackColumn, values: ArrayLike<number>): void {
  const [min, max] = COLUMN_RANGES[name];
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index];
    if (!(value >= min && value <= max)) {
      throw new RangeError(
        `${name} must be within ${min}..${max}, received ${value}`,
      );
    }
  }
}

/** Throws a `RangeError` that names the first value of `point` that cannot be stored. */
export function assertValidTrackPoint(point: TrackPoint): void {
  TRACK_COLUMNS.forEach(name => assertColumnRange(name, [point[name]]));
}

/** Throws a `RangeError` that names the first value of `track` that cannot be stored. */
export function assertValidTrack(track: Track): void {
  TRACK_COLUMNS.forEach(name => assertColumnRange(name, track[name]));
}
