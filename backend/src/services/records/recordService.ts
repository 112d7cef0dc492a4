import {
  alignVersions,
  compareGroupVectors,
  createTombstone,
  GEOMETRY_GROUP,
  getAttributeGroup,
  hasGeometryConflict,
  isRestoredTombstone,
  mergeRecord,
  pickAttributes,
  pickChangedAttributes,
  SyncErrorCode,
  type AccountRecord,
  type Attributes,
  type ChangesPage,
  type RecordResponse,
  type RecordVectors,
  type Resource,
  type VersionedRecord,
} from '@furrowline/contracts';
import { HttpError } from '../../http/HttpError';
import type { RecordReader } from '../../repositories/RecordRepository';
import {
  requireRecord,
  TARGET_PAGE_BYTE_COUNT,
  writeRecord,
  type AccountScope,
  type RecordScope,
  type RecordState,
} from './recordAccess';
import { formatCursor, verifyCursor } from './writeLog';

/** Attributes that must name a record, or a tombstone, of the same account. */
const REFERENCED_RESOURCES = {
  machineId: 'machines',
  fieldId: 'fields',
  pathId: 'paths',
} as const;

async function assertKnownReferences(
  reader: RecordReader,
  attributes: Attributes,
): Promise<void> {
  for (const [name, resource] of Object.entries(REFERENCED_RESOURCES)) {
    const id = attributes[name];
    if (typeof id === 'string' && !(await reader.hasRecord(resource, id))) {
      const message = `${name} ${id} is not among the ${resource} of the account`;
      throw new HttpError(422, SyncErrorCode.unknownReference, message);
    }
  }
}

/** Takes each group of `incoming` that holds an unseen edit, so the later request wins. */
function applyEdits(
  { resource, id }: RecordScope,
  stored: RecordState,
  received: VersionedRecord,
): RecordState {
  const [current, incoming] = alignVersions(stored, received);
  if (hasGeometryConflict(resource, current, incoming)) {
    const message = `The geometry of ${resource}/${id} has an edit that vectors does not include`;
    throw new HttpError(409, SyncErrorCode.geometryConflict, message);
  }
  const merged = mergeRecord(
    resource,
    current,
    incoming,
    order => order === 'newer' || order === 'concurrent',
  );
  const changes = pickChangedAttributes(resource, merged, stored.vectors);
  return Object.keys(changes).length > 0 ? { ...stored, ...merged } : stored;
}

function applyDeletion(
  { record, vectors }: RecordState,
  deletedAt: string,
): RecordState {
  const tombstone = createTombstone(record, deletedAt);
  return { record: tombstone, vectors, snapshotRevision: 0, pointCount: 0 };
}

/** Leaves out a geometry that the caller already holds, since it can run to megabytes. */
function omitKnownGeometry(
  resource: Resource,
  response: RecordResponse,
  callerVectors: RecordVectors,
): RecordResponse {
  const { id, deletedAt } = response.record;
  const order = compareGroupVectors(
    GEOMETRY_GROUP,
    callerVectors,
    response.vectors,
  );
  // Restored records have empty vectors, whatever their geometry.
  const isVersioned =
    compareGroupVectors(GEOMETRY_GROUP, callerVectors, {}) === 'newer';
  if (deletedAt !== null || order !== 'equal' || !isVersioned) {
    return response;
  }
  const attributes = pickAttributes(
    response.record,
    name => getAttributeGroup(resource, name) !== GEOMETRY_GROUP,
  );
  return { ...response, record: { ...attributes, id, deletedAt } };
}

export async function listChanges(
  { repository, accountId, cursor }: AccountScope,
  resource: Resource,
  { since, limit }: { since: number; limit: number },
): Promise<ChangesPage> {
  const reader = repository.createReader(accountId);
  const latestWrite = await reader.findLatestWrite();
  await verifyCursor(reader, latestWrite, cursor);
  const untilVersion = latestWrite?.version ?? 0;
  const { changes, hasMore } = await reader.listChanges(resource, {
    sinceVersion: since,
    untilVersion,
    maxRecordCount: limit,
    targetByteCount: TARGET_PAGE_BYTE_COUNT,
  });
  return {
    cursor: latestWrite ? formatCursor(latestWrite) : null,
    changes,
    nextSince: hasMore ? changes[changes.length - 1].version : untilVersion,
    hasMore,
  };
}

/** Creates the record, or merges it into the one that has its id. */
export async function createRecord(
  scope: RecordScope,
  incoming: VersionedRecord<AccountRecord>,
): Promise<RecordResponse> {
  const response = await writeRecord(scope, async (current, reader) => {
    await assertKnownReferences(reader, incoming.record);
    if (!current) {
      return { ...incoming, snapshotRevision: 0, pointCount: 0 };
    }
    if (isRestoredTombstone(incoming.vectors)) {
      return current;
    }
    return incoming.record.deletedAt === null
      ? applyEdits(scope, current, incoming)
      : applyDeletion(current, incoming.record.deletedAt);
  });
  return omitKnownGeometry(scope.resource, response, incoming.vectors);
}

/** `incoming.record` holds only the changed attributes. */
export async function updateRecord(
  scope: RecordScope,
  incoming: VersionedRecord,
): Promise<RecordResponse> {
  const { id = scope.id } = incoming.record;
  if (id !== scope.id) {
    const message = `changes.id must be ${scope.id}, received ${id}`;
    throw new HttpError(400, 'invalid_request', message);
  }
  const response = await writeRecord(scope, async (stored, reader) => {
    const current = requireRecord(scope, stored);
    await assertKnownReferences(reader, incoming.record);
    return applyEdits(scope, current, incoming);
  });
  return omitKnownGeometry(scope.resource, response, incoming.vectors);
}

export function deleteRecord(scope: RecordScope): Promise<RecordResponse> {
  const deletedAt = new Date().toISOString();
  return writeRecord(scope, stored =>
    applyDeletion(requireRecord(scope, stored), deletedAt),
  );
}
