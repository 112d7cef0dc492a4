// The merge rules, shared by the backend and the devices.
import { areValuesEqual, pickAttributes, type Attributes } from './attributes';
import { getOwnerGroup, mergeConcurrentValues } from './compositeAttributes';
import {
  GEOMETRY_ATTRIBUTES,
  GEOMETRY_GROUP,
  getAttributeGroup,
  PROGRESS_GROUP,
  type Resource,
} from './resources';
import { inheritCreation, isProgressAhead } from './restoredRecords';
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

/** Returns two versions of one record with comparable vectors. Call it before the other merge functions. */
export function alignVersions<
  A extends VersionedRecord,
  B extends VersionedRecord,
>(first: A, second: B): [A, B] {
  return [
    { ...first, vectors: inheritCreation(first.vectors, second.vectors) },
    { ...second, vectors: inheritCreation(second.vectors, first.vectors) },
  ];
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
    const group = getAttributeGroup(resource, name);
    const order = compareGroup(group);
    const currentValue = current.record[name];
    if (name === 'deletedAt' || !isAccepted(order)) {
      continue;
    }
    if (order !== 'concurrent') {
      accepted[name] = value;
    } else if (
      group === PROGRESS_GROUP &&
      isProgressAhead(current.record, incoming.record)
    ) {
      accepted[name] = currentValue;
    } else {
      accepted[name] = mergeConcurrentValues(
        name,
        currentValue,
        value,
        compareGroup,
      );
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
