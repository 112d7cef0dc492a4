// Compares the importer with a manifest of sample files and their expected
// contents. Usage: tsx dev/cli/checkImportSamples.ts MANIFEST
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { LatLon } from '@furrowline/contracts';
import type { ImportContent } from '../../src/domain/formats/types';
import {
  computeFieldAreaM2,
  computeHeadingDeg,
} from '../../src/domain/geodesy/geodesic';
import { readImportFiles } from '../../src/services/import/readImportFiles';
import { openImportFiles } from './openImportFiles';

const POSITION_TOLERANCE_DEG = 1e-7;
const RELATIVE_TOLERANCE = 1e-4;

interface ExpectedBoundary {
  name: string | null;
  vertex_count: number;
  consecutive_duplicate_count: number;
  net_area_m2: number;
  first_point: LatLon;
  holes: unknown[];
}

interface ExpectedLine {
  name: string | null;
  point_count: number;
  length_m: number;
  first_point: LatLon;
  stored_heading_deg?: number;
}

interface Sample {
  /** Relative to the manifest. */
  path: string;
  expected: { boundaries: ExpectedBoundary[]; guidance_lines: ExpectedLine[] };
}

function findMismatches(
  { fields, paths }: ImportContent,
  { expected }: Sample,
): string[] {
  const mismatches: string[] = [];
  const compareValue = (
    label: string,
    actual: number,
    expectedValue: number,
    tolerance = 0,
  ): void => {
    if (!(Math.abs(actual - expectedValue) <= tolerance)) {
      mismatches.push(
        `${label}: expected ${expectedValue}, received ${actual}`,
      );
    }
  };
  const compareIdentity = (
    name: string,
    firstPoint: LatLon,
    item: ExpectedBoundary | ExpectedLine,
  ): void => {
    if (item.name !== null && item.name.replace(/\s+/g, ' ') !== name) {
      mismatches.push(`name: expected ${item.name}, received ${name}`);
    }
    compareValue(
      `${name} lat`,
      firstPoint.lat,
      item.first_point.lat,
      POSITION_TOLERANCE_DEG,
    );
    compareValue(
      `${name} lon`,
      firstPoint.lon,
      item.first_point.lon,
      POSITION_TOLERANCE_DEG,
    );
  };

  const lines = expected.guidance_lines.filter(line => line.point_count > 0);
  compareValue('field count', fields.length, expected.boundaries.length);
  compareValue('path count', paths.length, lines.length);
  if (mismatches.length > 0) {
    return mismatches;
  }
  expected.boundaries.forEach((item, index) => {
    const { name, boundary, obstacles, notices } = fields[index];
    compareValue(`${name} obstacle count`, obstacles.length, item.holes.length);
    const toleranceM2 = Math.max(1, RELATIVE_TOLERANCE * item.net_area_m2);
    compareValue(
      `${name} areaM2`,
      computeFieldAreaM2(boundary, obstacles),
      item.net_area_m2,
      toleranceM2,
    );
    if (!notices.includes('boundaryRepaired')) {
      compareIdentity(name, boundary[0], item);
      compareValue(
        `${name} vertex count`,
        boundary.length,
        item.vertex_count - item.consecutive_duplicate_count,
      );
    }
  });
  lines.forEach((item, index) => {
    const { name, points, lengthM } = paths[index];
    compareIdentity(name, points[0], item);
    if (item.point_count === 1) {
      compareValue(
        `${name} headingDeg`,
        computeHeadingDeg(points[0], points[1]),
        item.stored_heading_deg ?? NaN,
        1e-4,
      );
    } else {
      compareValue(`${name} point count`, points.length, item.point_count);
      compareValue(`${name} lengthM`, lengthM, item.length_m, 0.01);
    }
  });
  return mismatches;
}

async function checkSamples(manifestPath: string): Promise<void> {
  const { samples }: { samples: Sample[] } = JSON.parse(
    readFileSync(manifestPath, 'utf8'),
  );
  for (const sample of samples) {
    const mismatches = await openImportFiles([
      path.resolve(path.dirname(manifestPath), sample.path),
    ])
      .then(files => readImportFiles(files))
      .then(
        content => findMismatches(content, sample),
        (error: Error) => [error.message],
      );
    console.log(
      [
        `${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${sample.path}`,
        ...mismatches,
      ].join('\n     '),
    );
    if (mismatches.length > 0) {
      process.exitCode = 1;
    }
  }
}

void checkSamples(process.argv[2]);
