import {
  CATALOG_ENTRY_SCHEMAS,
  CATALOG_NAMES,
  catalogQuerySchema,
  createCatalogPageSchema,
  type CatalogEntry,
} from '@furrowline/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { CatalogRepository } from '../repositories/CatalogRepository';

/** `GET /dealers` and `GET /support-items`. */
export const catalogRoutes: FastifyPluginAsyncZod<{
  catalogs: CatalogRepository;
}> = async (server, { catalogs }) => {
  for (const name of CATALOG_NAMES) {
    const entrySchema = CATALOG_ENTRY_SCHEMAS[name];
    server.get(
      `/${name}`,
      {
        schema: {
          summary: `List a page of ${name}`,
          querystring: catalogQuerySchema,
          response: { 200: createCatalogPageSchema<CatalogEntry>(entrySchema) },
        },
      },
      async ({ query: { offset, limit } }) => {
        const entries = await catalogs.listEntries(name, {
          offset,
          limit: limit + 1,
        });
        return {
          entries: entries.slice(0, limit),
          hasMore: entries.length > limit,
        };
      },
    );
  }
};
