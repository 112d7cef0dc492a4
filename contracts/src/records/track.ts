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
