import type { LatLon } from '@furrowline/contracts';
import type { Task } from '../../tasks';
import { parseDecimal, readPositions } from '../coordinates';
import {
  resolveNamedSystem,
  WGS84,
  type CoordinateSystem,
} from '../coordinateSystem';
import { findFeatureName, findLandType } from '../featureProperties';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import { groupRingsByOverlap } from '../ringGroups';
import {
  describeValue,
  isJsonObject,
  toOptionalBoolean,
  toScalarText,
  type JsonObject,
} from './jsonValue';
import { readPositionObject } from './pathJson';

/** A GeoJSON object with what it inherits from those around it. */
interface Member {
  value: unknown;
  name: string;
  properties: JsonObject;
  system: CoordinateSystem;
}

function getCrsName(crs: unknown): string {
  if (!isJsonObject(crs) || !isJsonObject(crs.properties)) {
    return describeValue(crs);
  }
  const { name, code, href } = crs.properties;
  return code ? `EPSG:${describeValue(code)}` : describeValue(name ?? href);
}

function readArray(value: unknown, itemName: string): unknown[] {
  if (Array.isArray(value) || value === null || value === undefined) {
    return value ?? [];
  }
  throw new ImportError(
    'invalidValue',
    { value: describeValue(value) },
    { itemName },
  );
}

function readNumber(value: unknown): number {
  return typeof value === 'number' ? value : parseDecimal(toScalarText(value));
}

function readLine(coordinates: unknown, { name, system }: Member): LatLon[] {
  const tuples = readArray(coordinates, name);
  checkPointCount(tuples.length);
  return readPositions(tuples, name, tuple => {
    const x = Array.isArray(tuple) ? readNumber(tuple[0]) : NaN;
    const y = Array.isArray(tuple) ? readNumber(tuple[1]) : NaN;
    if (Number.isNaN(x + y)) {
      throw new ImportError('invalidPosition', { value: describeValue(tuple) });
    }
    return system.toLatLon(x, y);
  });
}

function collectPolygon(
  coordinates: unknown,
  member: Member,
  collector: ItemCollector,
): void {
  const { name, properties, system } = member;
  const rings = readArray(coordinates, name).map(ring =>
    readLine(ring, member),
  );
  const { entrance } = properties;
  for (const { boundary, obstacles } of groupRingsByOverlap(rings)) {
    collector.addField({
      name,
      boundary,
      obstacles,
      entrance:
        isJsonObject(entrance) && 'lat' in entrance
          ? readPositionObject(entrance)
          : null,
      landType: findLandType(properties),
      notices: system.notices,
    });
  }
}

function collectLine(
  coordinates: unknown,
  member: Member,
  collector: ItemCollector,
): void {
  collector.addPath({
    name: member.name,
    points: readLine(coordinates, member),
    replayAsRecorded: toOptionalBoolean(member.properties.replayAsRecorded),
    notices: member.system.notices,
  });
}

function collectGeometry(
  geometry: JsonObject,
  member: Member,
  collector: ItemCollector,
): void {
  const type = toScalarText(geometry.type).trim().toLowerCase();
  const isPolygon = type.endsWith('polygon');
  if (!isPolygon && !type.endsWith('linestring')) {
    collector.skipItem(
      member.name,
      type.endsWith('point') ? 'marker' : 'unsupportedItem',
    );
    return;
  }
  const parts = type.startsWith('multi')
    ? readArray(geometry.coordinates, member.name)
    : [geometry.coordinates];
  if (parts.length === 0) {
    collector.skipItem(member.name, 'empty');
  }
  for (const part of parts) {
    (isPolygon ? collectPolygon : collectLine)(part, member, collector);
  }
}

export function isGeoJsonObject(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    ['features', 'geometry', 'geometries', 'coordinates'].some(
      key => key in value,
    )
  );
}

/** Reads a feature collection, a feature or a bare geometry. */
export function* parseGeoJson(
  document: JsonObject,
  collector: ItemCollector,
): Task<void> {
  const systemsByName = new Map<string, CoordinateSystem>();
  const stack: Member[] = [
    { value: document, name: '', properties: {}, system: WGS84 },
  ];
  let maxStackSize = 1;
  for (let member = stack.pop(); member; member = stack.pop()) {
    const { value, name, properties } = member;
    if (!isJsonObject(value)) {
      collector.skipItem(name, 'empty');
      continue;
    }
    if (value.crs) {
      const crsName = getCrsName(value.crs);
      member.system = systemsByName.get(crsName) ?? resolveNamedSystem(crsName);
      systemsByName.set(crsName, member.system);
    }
    const { system } = member;
    if ('features' in value || 'geometries' in value) {
      const children = readArray(value.features ?? value.geometries, name);
      for (let index = children.length - 1; index >= 0; index--) {
        stack.push({ value: children[index], name, properties, system });
      }
      maxStackSize = Math.max(maxStackSize, stack.length);
    } else if ('geometry' in value) {
      const ownProperties = isJsonObject(value.properties)
        ? value.properties
        : {};
      stack.push({
        value: value.geometry,
        name: findFeatureName(ownProperties),
        properties: ownProperties,
        system,
      });
    } else {
      collectGeometry(value, member, collector);
      yield 1 - stack.length / maxStackSize;
    }
  }
}
