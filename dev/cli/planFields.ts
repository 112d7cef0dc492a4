import { readFileSync } from 'node:fs';
import { type FieldGeometry, fieldGeometrySchema } from '@furrowline/contracts';
import type { Feature, FeatureCollection } from 'geojson';
import { normalizeFieldRings } from '../../src/domain/boundary/fieldRings';
import type { PlanRequest } from '../../src/domain/planner';
import { buildPlanRequest } from '../testing/planRequests';

export interface PlanProfile {
  widthM: number;
  turnRadiusM: number;
  /** Rounded up to whole laps; by default, the fewest laps in which the turns fit. */
  headlandWidthM?: number;
  overlapM?: number;
  frontOverhangM?: number;
  rearOverhangM?: number;
  allowReverse?: boolean;
  workHeadland?: boolean;
}

export function readFeatures(filePath: string): Feature[] {
  const { features } = JSON.parse(
    readFileSync(filePath, 'utf8'),
  ) as FeatureCollection;
  if (!Array.isArray(features)) {
    throw new Error(`${filePath} must contain a GeoJSON FeatureCollection`);
  }
  return features;
}

export function convertFeatureToField({ geometry }: Feature): FieldGeometry {
  if (geometry?.type !== 'Polygon') {
    throw new Error(
      `geometry.type must be Polygon, received ${geometry?.type}`,
    );
  }
  const [boundary, ...obstacles] = geometry.coordinates.map(ring =>
    ring.map(([lon, lat]) => ({ lat, lon })),
  );
  const rings = normalizeFieldRings(
    fieldGeometrySchema.parse({ boundary, obstacles, entrance: null }),
  );
  return { ...rings, entrance: null };
}

export function createAutoRequest(
  field: FieldGeometry,
  profile: PlanProfile,
): PlanRequest {
  const { widthM, headlandWidthM, overlapM = 0 } = profile;
  const headlandLapCount =
    headlandWidthM === undefined
      ? null
      : Math.ceil(headlandWidthM / (widthM - overlapM) - 1e-9);
  return buildPlanRequest(
    field,
    {
      options: {
        headlandLapCount,
        workHeadland: profile.workHeadland ?? false,
      },
    },
    {
      implementWidthM: widthM,
      overlapM,
      turnRadiusM: profile.turnRadiusM,
      frontOverhangM: profile.frontOverhangM ?? 0,
      rearOverhangM: profile.rearOverhangM ?? 0,
      allowReverse: profile.allowReverse ?? false,
    },
  );
}
