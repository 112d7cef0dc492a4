import type { LatLon } from '@furrowline/contracts';
import type { Position } from 'geojson';
import type { MapLayer, MapSource } from '../../../platform/ports/map';
import { MAP_COLORS } from '../../constants/theme';
import {
  createCircleLayer,
  createFillLayer,
  createLineLayer,
  createLines,
  createPoints,
  createPolygons,
  createSource,
  toClosedRing,
  toPosition,
} from './features';

type Ring = readonly LatLon[];

export interface FieldShape {
  boundary: Ring;
  obstacles?: readonly Ring[];
  entrance?: LatLon | null;
}

function createAreaLayers(
  kind: string,
  color: string,
  fillOpacity: number,
  lineWidth: number,
  outlineKind = kind,
): MapLayer[] {
  return [
    createFillLayer('field', kind, color, fillOpacity),
    createLineLayer('field', outlineKind, { lineColor: color, lineWidth }),
  ];
}

const FIELD_LAYERS = [
  ...createAreaLayers('area', MAP_COLORS.boundary, 0.07, 2.5, 'boundary'),
  ...createAreaLayers('obstacleArea', MAP_COLORS.obstacle, 0.35, 2, 'obstacle'),
  createCircleLayer('entrance', MAP_COLORS.boundary, 6),
];

const PARCEL_LAYERS = [
  ...createAreaLayers('parcel', MAP_COLORS.pass, 0.08, 1),
  ...createAreaLayers('selected', MAP_COLORS.boundary, 0.35, 2.5),
];

function toPolygon(rings: readonly Ring[]): Position[][] {
  return rings.filter(ring => ring.length >= 3).map(toClosedRing);
}

function toOutline(ring: Ring): Position[] {
  return ring.length >= 3 ? toClosedRing(ring) : ring.map(toPosition);
}

/** Builds the boundary, obstacles and entrance. A ring of two vertices draws as a line. */
export function buildFieldSource(
  { boundary, obstacles = [], entrance }: FieldShape,
  id = 'field',
): MapSource {
  const toAreas = (rings: readonly Ring[]): Position[][][] =>
    toPolygon(rings).map(ring => [ring]);
  return createSource(id, FIELD_LAYERS, [
    createPolygons('area', toAreas([boundary])),
    createLines('boundary', [toOutline(boundary)]),
    createPolygons('obstacleArea', toAreas(obstacles)),
    createLines('obstacle', obstacles.map(toOutline)),
    createPoints('entrance', entrance ? [toPosition(entrance)] : []),
  ]);
}

/**
 * Builds many outlines: white, or amber when `isSelected`. Draw all parcels with
 * one call and the selection with another, so that a tap resends only the selection.
 */
export function buildParcelsSource(
  parcels: readonly FieldShape[],
  isSelected = false,
): MapSource {
  const kind = isSelected ? 'selected' : 'parcel';
  return createSource(
    isSelected ? 'selectedParcels' : 'parcels',
    PARCEL_LAYERS,
    parcels
      .filter(({ boundary }) => boundary.length >= 3)
      .map(({ boundary, obstacles = [] }) =>
        createPolygons(kind, [toPolygon([boundary, ...obstacles])]),
      ),
  );
}
