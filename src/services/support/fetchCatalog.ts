import {
  createCatalogPageSchema,
  type CatalogName,
} from '@furrowline/contracts';
import type { z } from 'zod';
import type { ApiClient } from '../../platform/ports/apiClient';

/** Reads every page. A catalog that is replaced between pages can repeat an id, which is kept once. */
export async function fetchCatalog<Entry extends { id: string }>(
  apiClient: ApiClient,
  name: CatalogName,
  entrySchema: z.ZodType<Entry, Entry>,
): Promise<Entry[]> {
  const pageSchema = createCatalogPageSchema(entrySchema);
  const entries: Entry[] = [];
  let page;
  do {
    page = pageSchema.parse(
      await apiClient.sendRequest({
        method: 'GET',
        path: `/${name}`,
        query: { offset: entries.length },
      }),
    );
    entries.push(...page.entries);
  } while (page.hasMore);
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}
