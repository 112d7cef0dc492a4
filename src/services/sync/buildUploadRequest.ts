import { packTrackChunks, type Resource } from '@furrowline/contracts';
import type { ApiRequest } from '../../platform/ports/apiClient';
import type { Replica, ReplicaRecord } from '../database/replica/Replica';
import { getUploadStep } from '../database/replica/replicaRecords';

/** About 60 kB. A socket buffer drains without progress events, and must do so within the request timeout. */
const CHUNKS_PER_UPLOAD = 8;

/** Returns the next request for `local`, or null when nothing remains to be sent. */
export async function buildUploadRequest(
  replica: Replica,
  resource: Resource,
  local: ReplicaRecord,
): Promise<ApiRequest | null> {
  const step = getUploadStep(resource, local);
  if (!step) {
    return null;
  }
  const { record, vectors } = local;
  const { id } = record;
  const path = `/${resource}/${id}`;
  switch (step.kind) {
    case 'create':
      return {
        method: 'POST',
        path: `/${resource}`,
        body: { record, vectors },
      };
    case 'update':
      return { method: 'PUT', path, body: { changes: step.changes, vectors } };
    case 'delete':
      return { method: 'DELETE', path };
    case 'snapshot': {
      const body = await replica.readSnapshot(id);
      return { method: 'PUT', path: `${path}/snapshot`, body };
    }
    case 'track': {
      const chunks = await replica.readChunks(id, step.from, CHUNKS_PER_UPLOAD);
      return {
        method: 'POST',
        path: `${path}/track`,
        body: packTrackChunks(chunks),
      };
    }
  }
}
