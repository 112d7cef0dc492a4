import type { CatalogRepository } from '../../../backend/src/repositories/CatalogRepository';
import type { MemoryState } from './MemoryState';

export function createCatalogRepository({
  catalogs,
}: MemoryState): CatalogRepository {
  return {
    listEntries: async (name, { offset, limit }) =>
      catalogs.get(name)?.slice(offset, offset + limit) ?? [],
    async replaceEntries(name, entries) {
      catalogs.set(name, entries);
    },
  };
}
