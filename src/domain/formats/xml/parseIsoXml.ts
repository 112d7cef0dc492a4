// ISO 11783-10 names its attributes by letter. On PLN, LSG and PNT, A is the
// type and B the name; on PFD, C is the name; on GPN, B is the name, C the type
// and G the heading; on PNT, C and D are latitude and longitude.
import type { LatLon } from '@furrowline/contracts';
import type { Task } from '../../tasks';
import { parseDecimal, parsePosition, readPositions } from '../coordinates';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { createHeadingLine } from '../lineGeometry';
import { assignHoles } from '../ringGroups';
import { findChildren, findDescendants, type XmlElement } from './xmlTree';

const PolygonType = {
  boundary: 1,
  water: 3,
  building: 4,
  obstacle: 6,
  mainField: 9,
};
const LineType = { exterior: 1, interior: 2, guidance: 5 };
const PatternType = { aPlus: 2, pivot: 4 };
const PointType = { fieldAccess: 3 };
const OBSTACLE_TYPES = [
  PolygonType.water,
  PolygonType.building,
  PolygonType.obstacle,
];

function getType(element: XmlElement): number {
  return Number(element.attributes.a);
}

function findLines(parents: XmlElement[], type: number): XmlElement[] {
  return parents
    .flatMap(parent => findChildren(parent, 'lsg'))
    .filter(line => getType(line) === type);
}

/** Attribute J names a binary file that holds the points. */
function hasBinaryPoints(element: XmlElement): boolean {
  return findDescendants(element, 'pnt').some(({ attributes }) => attributes.j);
}

function readPoints(points: XmlElement[], name: string): LatLon[] {
  return readPositions(points, name, ({ attributes }) =>
    parsePosition(attributes.c, attributes.d),
  );
}

function readLine(line: XmlElement, name: string): LatLon[] {
  return readPoints(findChildren(line, 'pnt'), name);
}

/** Returns the ids of the fields, one for each exterior ring. */
function collectBoundaries(
  partfield: XmlElement,
  name: string,
  collector: ItemCollector,
): number[] {
  const polygons = findChildren(partfield, 'pln');
  const boundaryType = polygons.some(
    polygon => getType(polygon) === PolygonType.boundary,
  )
    ? PolygonType.boundary
    : PolygonType.mainField;
  const boundaries = polygons.filter(
    polygon => getType(polygon) === boundaryType,
  );
  const obstacles = polygons.filter(polygon =>
    OBSTACLE_TYPES.includes(getType(polygon)),
  );
  const usedPolygons = new Set([...boundaries, ...obstacles]);
  for (const polygon of polygons.filter(
    candidate => !usedPolygons.has(candidate),
  )) {
    collector.skipItem(polygon.attributes.b || name, 'unsupportedItem');
  }
  const exteriors = findLines(boundaries, LineType.exterior);
  if (exteriors.length === 0 || [...usedPolygons].some(hasBinaryPoints)) {
    collector.skipItem(
      name,
      exteriors.length === 0 ? 'noBoundary' : 'unsupportedItem',
    );
    return [];
  }
  const holes = [
    ...findLines(boundaries, LineType.interior),
    ...obstacles.flatMap(obstacle => findChildren(obstacle, 'lsg')),
  ];
  const markers = findChildren(partfield, 'pnt');
  const access = markers.find(
    marker => getType(marker) === PointType.fieldAccess,
  );
  for (const marker of markers.filter(candidate => candidate !== access)) {
    collector.skipItem(marker.attributes.b || name, 'marker');
  }
  const [entrance] = readPoints(
    access && exteriors.length === 1 ? [access] : [],
    name,
  );
  return assignHoles(
    exteriors.map(line => readLine(line, name)),
    holes.map(line => readLine(line, name)),
  ).map(rings => collector.addField({ name, ...rings, entrance }));
}

function collectPattern(
  pattern: XmlElement,
  name: string,
  addPath: ItemCollector['addPath'],
): void {
  const lines = findLines([pattern], LineType.guidance).map(line =>
    readLine(line, name),
  );
  const headingDeg = parseDecimal(pattern.attributes.g?.replace(',', '.'));
  const hasHeading =
    Number(pattern.attributes.c) === PatternType.aPlus &&
    Number.isFinite(headingDeg);
  for (const points of lines.length > 0 ? lines : [[]]) {
    addPath(
      hasHeading && points.length === 1
        ? {
            name,
            points: createHeadingLine(points[0], headingDeg),
            notices: ['headingLine'],
          }
        : { name, points },
    );
  }
}

function collectPartfield(
  partfield: XmlElement,
  isSwathEdge: boolean,
  collector: ItemCollector,
): void {
  const fieldName = partfield.attributes.c || partfield.attributes.a || '';
  const fieldIds = collectBoundaries(partfield, fieldName, collector);
  const addPath: ItemCollector['addPath'] = path =>
    collector.addPath({
      ...path,
      parentId: fieldIds.length === 1 ? fieldIds[0] : null,
      swathEdge: isSwathEdge ? { lateralOffsetM: 0 } : null,
    });
  for (const line of findChildren(partfield, 'lsg')) {
    const name = line.attributes.b || fieldName;
    if (getType(line) === LineType.guidance && !hasBinaryPoints(line)) {
      addPath({ name, points: readLine(line, name) });
    } else {
      collector.skipItem(name, 'unsupportedItem');
    }
  }
  for (const group of findChildren(partfield, 'ggp')) {
    for (const pattern of findChildren(group, 'gpn')) {
      const name = pattern.attributes.b || group.attributes.b || fieldName;
      if (Number(pattern.attributes.c) === PatternType.pivot) {
        collector.skipItem(name, 'pivot');
      } else if (hasBinaryPoints(pattern)) {
        collector.skipItem(name, 'unsupportedItem');
      } else {
        collectPattern(pattern, name, addPath);
      }
    }
  }
}

/**
 * Reads the partfields of a task data file or of one of its external files.
 * `hasSibling` tells whether a file is part of the import.
 */
export function* parseIsoXml(
  root: XmlElement,
  hasSibling: (fileName: string) => boolean,
  collector: ItemCollector,
): Task<void> {
  for (const { attributes } of findChildren(root, 'xfr')) {
    const name = `${attributes.a}.XML`;
    if (/^PFD/i.test(name) && !hasSibling(name)) {
      throw new ImportError('missingFile', { name });
    }
  }
  const isSwathEdge = /agopengps/i.test(
    root.attributes.managementsoftwaremanufacturer ?? '',
  );
  const partfields = findChildren(root, 'pfd');
  for (const [index, partfield] of partfields.entries()) {
    collectPartfield(partfield, isSwathEdge, collector);
    yield index / partfields.length;
  }
}
