import type {
  AddLayerObject,
  GeoJSONSource,
  Map as MapLibreMap,
} from 'maplibre-gl';
import {
  getLayerFilter,
  getLayerId,
  SIMPLIFICATION_TOLERANCE,
  type MapScene,
  type MapSource,
} from '../../../src/platform/ports/map';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function addLayers(map: MapLibreMap, source: MapSource): void {
  for (const layer of source.layers) {
    const paint = Object.entries(layer.style).map(([name, value]) => [
      toKebabCase(name),
      value,
    ]);
    const specification = {
      id: getLayerId(source, layer),
      type: layer.type,
      source: source.id,
      filter: getLayerFilter(layer),
      paint: Object.fromEntries(paint),
    };
    map.addLayer(specification as AddLayerObject, layer.slot);
  }
}

function removeLayers(map: MapLibreMap, source: MapSource): void {
  source.layers.forEach(layer => map.removeLayer(getLayerId(source, layer)));
}

/** Applies the difference between `previousScene`, which `map` shows, and `scene`. */
export function applyScene(
  map: MapLibreMap,
  previousScene: MapScene,
  scene: MapScene,
): void {
  const staleSources = new Map(
    previousScene.map(source => [source.id, source]),
  );
  for (const source of scene) {
    const previous = staleSources.get(source.id);
    staleSources.delete(source.id);
    if (!previous) {
      map.addSource(source.id, {
        type: 'geojson',
        data: source.data,
        tolerance: SIMPLIFICATION_TOLERANCE,
      });
      addLayers(map, source);
    } else if (previous !== source) {
      map.getSource<GeoJSONSource>(source.id)?.setData(source.data);
      if (JSON.stringify(previous.layers) !== JSON.stringify(source.layers)) {
        removeLayers(map, previous);
        addLayers(map, source);
      }
    }
  }
  for (const source of staleSources.values()) {
    removeLayers(map, source);
    map.removeSource(source.id);
  }
}
