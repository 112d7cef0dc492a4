import type {
  CatalogEntry,
  CatalogName,
  CatalogQuery,
} from '@furrowline/contracts';

/** Dealers and support items. */
export interface CatalogRepository {
  /** Returns entries in the order in which they were loaded. */
  listEntries(name: CatalogName, query: CatalogQuery): Promise<CatalogEntry[]>;
  /** Atomically replaces the whole catalog. */
  replaceEntries(name: CatalogName, entries: CatalogEntry[]): Promise<void>;
}
