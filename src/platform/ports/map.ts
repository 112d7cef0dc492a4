import type { LatLon } from '@furrowline/contracts';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 22;

/** In points. The renderers' default of 0.375 opens false gaps between thin swaths. */
export const SIMPLIFICATION_TOLERANCE = 0.125;

/** Drawing order, bottom first. */
export const MAP_SLOTS = [
  'grid',
  'imagery',
  'field',
  'coverage',
  'route',
  'track',
  'highlight',
] as const;
export type MapSlot = (typeof MAP_SLOTS)[number];

/** An unpitched Web Mercator camera. The world is 512 points wide at zoom 0. */
export interface MapCamera {
  centre: LatLon;
  zoom: number;
  /** The heading that points up the screen. */
  bearingDeg: number;
}

/** Widths of the map's edges that other views cover. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Interpolates between two stops, each a zoom followed by its value. */
type ZoomExpression = [
  'interpolate',
  ['linear'],
  ['zoom'],
  number,
  number,
  number,
  number,
];

interface LayerStyles {
  fill: { fillColor: string; fillOpacity: number; fillAntialias: boolean };
  line: {
    lineColor: string;
    lineWidth: number | ZoomExpression;
    lineOpacity?: number | ZoomExpression;
    lineDasharray?: number[];
  };
  circle: {
    circleColor: string;
    circleRadius: number;
    circleStrokeColor: string;
    circleStrokeWidth: number;
  };
}
export type LineStyle = LayerStyles['line'];

/** Draws the features of its source whose `kind` property equals `kind`. */
export type MapLayer = {
  [Type in keyof LayerStyles]: {
    type: Type;
    kind: string;
    slot: MapSlot;
    /** Paint properties of the Mapbox style specification, in camel case. */
    style: LayerStyles[Type];
  };
}[keyof LayerStyles];

/** Immutable: an adapter sends a source to the map again only when its identity changes. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: readonly MapLayer[];
}

export type MapScene = readonly MapSource[];

export interface MapViewHandle {
  /** Moves at constant speed for `durationMs`; 0 jumps. */
  setCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  scene: MapScene;
  /** Read at mount only, like `initialCamera`. */
  backgroundColor: string;
  initialCamera: MapCamera;
  /** The attribution stays clear of these edges. */
  insets: MapInsets;
  onCameraChange: (camera: MapCamera, isGesture: boolean) => void;
  onPress: (position: LatLon) => void;
}

/** Fills its parent and draws `scene`, with satellite imagery in the `imagery` slot. */
export type MapView = ComponentType<MapViewProps>;

interface BaseStyle {
  version: 8;
  sources: Record<string, never>;
  layers: {
    id: string;
    type: 'background';
    paint?: { 'background-color': string };
    layout?: { visibility: 'none' };
  }[];
}

/**
 * Returns a style that loads without a network: the background, and one hidden
 * layer per slot, named after it, below which that slot's layers are inserted.
 */
export function createBaseStyle(backgroundColor: string): BaseStyle {
  return {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': backgroundColor },
      },
      ...MAP_SLOTS.map(slot => ({
        id: slot,
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}

export function getLayerId(source: MapSource, layer: MapLayer): string {
  return `${source.id}-${layer.kind}-${layer.type}`;
}

export function getLayerFilter(
  layer: MapLayer,
): ['==', ['get', 'kind'], string] {
  return ['==', ['get', 'kind'], layer.kind];
}
