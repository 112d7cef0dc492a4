import {
  changesPageSchema,
  RESOURCES,
  type Resource,
} from '@furrowline/contracts';
import type { SyncContext } from './syncContext';

/** Commits each page as it arrives, and returns the account's latest version. */
async function pullResource(
  { replica, sendRequest }: SyncContext,
  resource: Resource,
  pulledVersion: number,
): Promise<number> {
  let since = pulledVersion;
  for (let hasMore = true; hasMore; ) {
    const page = changesPageSchema.parse(
      await sendRequest({
        method: 'GET',
        path: `/${resource}`,
        query: { since },
      }),
    );
    await replica.applyPage(resource, page);
    ({ nextSince: since, hasMore } = page);
  }
  return since;
}

/** Pulls jobs last, so a new device can drive before its history is complete. */
export async function pullChanges(
  context: SyncContext,
  resources: readonly Resource[] = RESOURCES,
): Promise<void> {
  let latestVersion = Infinity;
  for (const resource of resources) {
    const pulledVersion = await context.replica.getPulledVersion(resource);
    if (pulledVersion < latestVersion) {
      latestVersion = await pullResource(context, resource, pulledVersion);
    }
  }
}
