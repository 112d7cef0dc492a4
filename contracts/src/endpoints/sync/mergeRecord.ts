// The merge rules, shared by the backend and the devices.
import { areValuesEqual, pickAttributes, type Attributes } from './attributes';
import { getOwnerGroup, mergeConcurrentValues } from './compositeAttributes';
import {
  GEOMETRY_ATTRIBUTES,
  GEOMETRY_GROUP,
  getAttributeGroup,
  type Resource,
} from './resources';
import {
  compareGroupVectors,
  compareVectors,
  getGroupVector,
  joinVectors,
  type RecordVectors,
  type VectorOrder,
} from './versionVectors';

export interface VersionedRecord<T extends Attributes = Attributes> {
  record: T;
  vectors: RecordVectors;
}

function listGroups(resource: Resource, attributes: Attributes): Set<string> {
  return new Set(
    Object.keys(attributes).map(name => getAttributeGroup(resource, name)),
  );
}

/** Whether applying `changes`, which may be partial, would alter the geometry of `record`. */
export function isGeometryChanged(
  resource: Resource,
  record: Attributes,
  changes: Attributes,
): boolean {
  return GEOMETRY_ATTRIBUTES[resource].some(
    name => name in changes && !areValuesEqual(changes[name], record[name]),
  );
}

/** Whether each side holds a different geometry that the other has not seen. */
export function hasGeometryConflict(
  resource: Resource,
  current: VersionedRecord,
  incoming: VersionedRecord,
): boolean {
  return (
    compareGroupVectors(GEOMETRY_GROUP, incoming.vectors, current.vectors) ===
      'concurrent' &&
    isGeometryChanged(resource, current.record, incoming.record)
  );
}

/**
 * Returns `current` with the groups of `incoming` that `isAccepted` selects,
 * given how the incoming vector relates to the current one. `incoming` may be
 * partial. `deletedAt` is not versioned, and is left to the caller.
 */
export function mergeRecord<T extends Attributes>(
  resource: Resource,
  current: VersionedRecord<T>,
  incoming: VersionedRecord,
  isAccepted: (order: VectorOrder) => boolean,
): VersionedRecord<T> {
  const compareGroup = (group: string): VectorOrder =>
    compareGroupVectors(group, incoming.vectors, current.vectors);
  const accepted: Attributes = {};
  for (const [name, value] of Object.entries(incoming.record)) {
    const order = compareGroup(getAttributeGroup(resource, name));
    if (name !== 'deletedAt' && isAccepted(order)) {
      accepted[name] =
        order === 'concurrent'
          ? mergeConcurrentValues(
              name,
              current.record[name],
              value,
              compareGroup,
            )
          : value;
    }
  }
  const record = { ...current.record, ...accepted };
  const acceptedGroups = listGroups(resource, accepted);
  const vectors: RecordVectors = {};
  const partGroups = Object.keys({
    ...current.vectors,
    ...incoming.vectors,
  }).filter(group => getOwnerGroup(group) !== group);
  for (const group of ['id', ...listGroups(resource, record), ...partGroups]) {
    const vector = joinVectors(
      getGroupVector(current.vectors, group),
      acceptedGroups.has(getOwnerGroup(group))
        ? getGroupVector(incoming.vectors, group)
        : {},
    );
    if (compareVectors(vector, getGroupVector(vectors, group)) !== 'equal') {
      vectors[group] = vector;
    }
  }
  return { record, vectors };
}

/** Returns the attributes of every group whose vector differs from that in `baseVectors`. */
export function pickChangedAttributes(
  resource: Resource,
  { record, vectors }: VersionedRecord,
  baseVectors: RecordVectors,
): Attributes {
  return pickAttributes(record, name => {
    const group = getAttributeGroup(resource, name);
    return (
      name !== 'deletedAt' &&
      compareGroupVectors(group, vectors, baseVectors) !== 'equal'
    );
  });
}
