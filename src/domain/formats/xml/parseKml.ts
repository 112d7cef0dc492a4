import type { LatLon } from '@furrowline/contracts';
import type { FieldRings } from '../../boundary/fieldRings';
import type { Task } from '../../tasks';
import { parsePosition, readPositions } from '../coordinates';
import { findFeatureName } from '../featureProperties';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import { hasVertexInRing } from '../lineGeometry';
import { groupRingsByOverlap } from '../ringGroups';
import {
  findChildren,
  findDescendants,
  getChildText,
  type XmlElement,
} from './xmlTree';

const GEOMETRY_NAMES = [
  'polygon',
  'linearring',
  'linestring',
  'track',
  'point',
];
const FEATURE_NAMES = [
  'placemark',
  'networklink',
  'groundoverlay',
  'photooverlay',
];
const AGOPENGPS_LINE_FOLDERS = ['AB_Lines', 'Curve_Lines'];

interface Feature {
  element: XmlElement;
  name: string;
  /** Name of the innermost `Folder` element around the feature. */
  folderName: string;
}

function findFeatures(element: XmlElement, folderName: string): Feature[] {
  const name = getChildText(element, 'name');
  if (FEATURE_NAMES.includes(element.name)) {
    return [{ element, name, folderName }];
  }
  return element.children.flatMap(child =>
    findFeatures(child, element.name === 'folder' ? name : folderName),
  );
}

function findGeometries(element: XmlElement): XmlElement[] {
  return GEOMETRY_NAMES.includes(element.name)
    ? [element]
    : element.children.flatMap(findGeometries);
}

function readTuples(
  tuples: string[],
  separator: string | RegExp,
  name: string,
): LatLon[] {
  checkPointCount(tuples.length);
  return readPositions(tuples, name, tuple => {
    const values = tuple.split(separator);
    // More values than longitude, latitude and altitude mean decimal commas or a missing separator.
    if (values.length < 2 || values.length > 4 || values[3]) {
      throw new ImportError('invalidPosition', { value: tuple });
    }
    return parsePosition(values[1], values[0]);
  });
}

function readLine(element: XmlElement, name: string): LatLon[] {
  if (element.name === 'track') {
    const tuples = findChildren(element, 'coord').map(({ text }) =>
      text.trim(),
    );
    return readTuples(tuples.filter(Boolean), /[\s,]+/, name);
  }
  const text = getChildText(element, 'coordinates')
    .replace(/[ \t]+/g, ' ')
    .replace(/ , ?|, /g, ',');
  return readTuples(text.split(/\s+/).filter(Boolean), ',', name);
}

function readPolygon(element: XmlElement, name: string): FieldRings[] {
  const readRings = (parentName: string): LatLon[][] =>
    findChildren(element, parentName)
      .flatMap(parent => findChildren(parent, 'linearring'))
      .map(ring => readLine(ring, name));
  const [boundary = [], ...otherBoundaries] =
    element.name === 'linearring'
      ? [readLine(element, name)]
      : readRings('outerboundaryis');
  return groupRingsByOverlap([
    boundary,
    ...otherBoundaries,
    ...readRings('innerboundaryis'),
  ]);
}

/** Returns the attribute table of a placemark, which holds the name in the export of a GIS. */
function readExtendedData(element: XmlElement): Record<string, string> {
  return Object.fromEntries(
    findChildren(element, 'extendeddata')
      .flatMap(table => [
        ...findChildren(table, 'data'),
        ...findDescendants(table, 'simpledata'),
      ])
      .map(entry => [
        entry.attributes.name ?? '',
        getChildText(entry, 'value') || entry.text,
      ]),
  );
}

function collectFeature(
  feature: Feature,
  isAgOpenGps: boolean,
  collector: ItemCollector,
): void {
  const { element, folderName } = feature;
  const name =
    feature.name || findFeatureName(readExtendedData(element)) || folderName;
  const geometries = findGeometries(element);
  if (geometries.length === 0) {
    collector.skipItem(
      name,
      element.name === 'placemark' ? 'empty' : 'unsupportedItem',
    );
  }
  for (const geometry of geometries) {
    if (geometry.name === 'point') {
      collector.skipItem(name, 'marker');
    } else if (geometry.name === 'linestring' || geometry.name === 'track') {
      const swathEdge = AGOPENGPS_LINE_FOLDERS.includes(folderName)
        ? { lateralOffsetM: 0 }
        : null;
      collector.addPath({ name, points: readLine(geometry, name), swathEdge });
    } else {
      for (const rings of readPolygon(geometry, name)) {
        const [field] = collector.fields;
        // AgOpenGPS writes each hole as another outer polygon.
        if (
          isAgOpenGps &&
          field &&
          hasVertexInRing(rings.boundary, field.boundary)
        ) {
          collector.addObstacle(field, rings.boundary);
        } else {
          collector.addField({ name, ...rings });
        }
      }
    }
  }
}

/** Reads polygons as fields, and line strings and tracks as paths. */
export function* parseKml(
  root: XmlElement,
  collector: ItemCollector,
): Task<void> {
  const features = findFeatures(root, '');
  const folderNames = findDescendants(root, 'folder').map(folder =>
    getChildText(folder, 'name'),
  );
  const isAgOpenGps =
    folderNames.includes('Boundaries') &&
    [...AGOPENGPS_LINE_FOLDERS, 'Sections'].some(name =>
      folderNames.includes(name),
    );
  const curveNames = features
    .filter(({ folderName }) => folderName === 'Curve_Lines')
    .filter(({ element }) =>
      findDescendants(element, 'coordinates').some(
        ({ text }) => text.trim() !== '',
      ),
    )
    .map(({ name }) => name);
  let hasCoverage = false;
  for (const [index, feature] of features.entries()) {
    if (isAgOpenGps && feature.folderName === 'Sections') {
      hasCoverage = true;
    } else if (
      feature.folderName === 'AB_Lines' &&
      curveNames.includes(feature.name)
    ) {
      collector.skipItem(feature.name, 'duplicate');
    } else {
      collectFeature(feature, isAgOpenGps, collector);
    }
    yield index / features.length;
  }
  if (hasCoverage) {
    collector.skipItem('Sections', 'coverage');
  }
}
