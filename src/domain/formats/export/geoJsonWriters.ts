import {
  TrackFlag,
  type Field,
  type Job,
  type LatLon,
  type Path,
  type Track,
} from '@furrowline/contracts';
import type { Feature, Position } from 'geojson';
import { roundDegrees } from '../../geodesy/angles';
import { computeWindingArea } from '../lineGeometry';
import { getPathLine } from './pathLine';

function toPosition({ lat, lon }: LatLon): Position {
  return [roundDegrees(lon), roundDegrees(lat)];
}

/** RFC 7946 winds the exterior ring anticlockwise and holes clockwise. */
function toLinearRing(ring: LatLon[], ringIndex: number): Position[] {
  const positions = [...ring, ring[0]].map(toPosition);
  return computeWindingArea(ring) > 0 === (ringIndex === 0)
    ? positions
    : positions.reverse();
}

function formatCollection(features: Feature[]): string {
  return `${JSON.stringify({ type: 'FeatureCollection', features })}\n`;
}

function createPathFeature(path: Path): Feature {
  const { name, points, replayAsRecorded } = getPathLine(path);
  return {
    type: 'Feature',
    properties: {
      name,
      mode: path.mode,
      spacingM: path.spacingM,
      replayAsRecorded,
    },
    geometry:
      points.length > 1
        ? { type: 'LineString', coordinates: points.map(toPosition) }
        : { type: 'MultiLineString', coordinates: [] },
  };
}

export function formatFieldGeoJson(
  field: Field,
  paths: readonly Path[],
): string {
  const { name, areaHa, entrance, boundary, obstacles } = field;
  return formatCollection([
    {
      type: 'Feature',
      properties: { name, areaHa, entrance },
      geometry: {
        type: 'Polygon',
        coordinates: [boundary, ...obstacles].map(toLinearRing),
      },
    },
    ...paths.map(createPathFeature),
  ]);
}

/** Returns the point indices of each stretch that was driven without a gap. */
function splitAtGaps({ pointCount, flags }: Track): number[][] {
  const stretches: number[][] = [];
  for (let index = 0; index < pointCount; index++) {
    if (index === 0 || flags[index] & TrackFlag.gap) {
      stretches.push([]);
    }
    stretches[stretches.length - 1].push(index);
  }
  // A line needs two positions, so a single point is repeated.
  return stretches.map(indices =>
    indices.length === 1 ? [indices[0], indices[0]] : indices,
  );
}

export function formatTrackGeoJson(job: Job, track: Track): string {
  const stretches = splitAtGaps(track);
  const mapPoints = <T>(getValue: (index: number) => T): T[][] =>
    stretches.map(indices => indices.map(getValue));
  return formatCollection([
    {
      type: 'Feature',
      properties: {
        name: job.pathName,
        fieldName: job.fieldName,
        machineName: job.machineName,
        workType: job.workType,
        note: job.note,
        startedAt: job.startedAt,
        endedAt: job.endedAt,
        durationMs: job.durationMs,
        distanceWorkedM: job.distanceWorkedM,
        areaHa: job.areaHa,
        avgErrorCm: job.avgErrorCm,
        implementWidthM: job.implementWidthM,
        coordTimes: mapPoints(index => new Date(track.t[index]).toISOString()),
      },
      geometry: {
        type: 'MultiLineString',
        coordinates: mapPoints(index =>
          toPosition({ lat: track.lat[index], lon: track.lon[index] }),
        ),
      },
    },
  ]);
}
