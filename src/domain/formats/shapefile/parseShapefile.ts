import type { Geometry, Position } from 'geojson';
import type { Task } from '../../tasks';
import { readPositions } from '../coordinates';
import {
  resolveWktSystem,
  WGS84,
  type CoordinateSystem,
} from '../coordinateSystem';
import { findFeatureName, findLandType } from '../featureProperties';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import { groupRingsByWinding } from '../ringGroups';
import {
  decodeText,
  findSibling,
  getBaseName,
  selectEncoding,
} from '../sourceFile';
import type { ImportOptions, SourceFile } from '../types';
import {
  readAttributeRecords,
  readCodePage,
  readShapeRecords,
} from './shapefileRecords';

function getParts(geometry: Geometry | null): Position[][] {
  if (geometry?.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry?.type === 'MultiLineString' ? geometry.coordinates : [];
}

function resolveSystem(
  prj: SourceFile | undefined,
  baseName: string,
  assumeWgs84: boolean,
): CoordinateSystem {
  const wkt = prj ? decodeText(prj.bytes).trim() : '';
  if (wkt === '' && !assumeWgs84) {
    throw new ImportError('missingProjection', { name: `${baseName}.prj` });
  }
  return wkt === '' ? WGS84 : resolveWktSystem(wkt);
}

/** Reads `shp` with the `.prj`, `.dbf` and `.cpg` of the same name among `members`. */
export function* parseShapefile(
  shp: SourceFile,
  members: readonly SourceFile[],
  options: ImportOptions,
  collector: ItemCollector,
): Task<void> {
  const baseName = getBaseName(shp.path);
  const [prj, dbf, cpg] = ['prj', 'dbf', 'cpg'].map(extension =>
    findSibling(members, shp, `${baseName}.${extension}`),
  );
  const { toLatLon, notices } = resolveSystem(
    prj,
    baseName,
    options.assumeWgs84,
  );
  const { isPolygon, geometries } = readShapeRecords(shp);
  checkPointCount(
    geometries
      .flatMap(getParts)
      .reduce((count, part) => count + part.length, 0),
  );
  yield 0.1;
  const encoding = selectEncoding(
    options.encoding,
    cpg ? readCodePage(cpg) : null,
  );
  const attributeRecords = dbf
    ? readAttributeRecords(dbf, geometries, encoding)
    : [];
  if (!attributeRecords) {
    collector.skipItem(`${baseName}.dbf`, 'unreadableNames');
  }
  for (const [index, geometry] of geometries.entries()) {
    yield 0.3 + (0.7 * index) / geometries.length;
    const attributes = attributeRecords?.[index] ?? {};
    const name = findFeatureName(attributes);
    const lines = getParts(geometry).map(part =>
      readPositions(part, name, tuple => toLatLon(tuple[0], tuple[1])),
    );
    if (lines.length === 0) {
      collector.skipItem(
        name,
        geometry?.type.endsWith('Point') ? 'marker' : 'empty',
      );
    } else if (isPolygon) {
      const landType = findLandType(attributes);
      groupRingsByWinding(lines).forEach(rings =>
        collector.addField({ name, ...rings, landType, notices }),
      );
    } else {
      lines.forEach(points => collector.addPath({ name, points, notices }));
    }
  }
}
