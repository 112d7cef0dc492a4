import { z } from 'zod';
import { latLonSchema } from '../../records/common';

export const MAX_CATALOG_ENTRY_COUNT = 20_000;
const MAX_CATALOG_PAGE_SIZE = 500;

export const dealerSchema = z.object({
  id: z.string().min(1).max(64),
  name: z.string().min(1).max(100),
  ...latLonSchema.shape,
  phone: z.string().min(1).max(30),
  /** Empty when the dealer has no address. */
  email: z.string(),
  region: z.string().min(1).max(100),
});
export type Dealer = z.infer<typeof dealerSchema>;

export const supportItemSchema = z.object({
  id: z.string().min(1).max(64),
  kind: z.enum(['manual', 'video']),
  title: z.string().min(1).max(200),
  /** ISO 639-1 code. */
  language: z.string(),
  url: z.string().max(2000),
});
export type SupportItem = z.infer<typeof supportItemSchema>;

/** The lists that all accounts share, by the name in their URL. */
export const CATALOG_ENTRY_SCHEMAS = {
  dealers: dealerSchema,
  'support-items': supportItemSchema,
};
export type CatalogName = keyof typeof CATALOG_ENTRY_SCHEMAS;
export type CatalogEntry<Name extends CatalogName = CatalogName> = z.infer<
  (typeof CATALOG_ENTRY_SCHEMAS)[Name]
>;
export const CATALOG_NAMES = Object.keys(
  CATALOG_ENTRY_SCHEMAS,
) as CatalogName[];

export const catalogQuerySchema = z.object({
  offset: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_CATALOG_ENTRY_COUNT)
    .default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_CATALOG_PAGE_SIZE)
    .default(MAX_CATALOG_PAGE_SIZE),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

export interface CatalogPage<Entry> {
  entries: Entry[];
  hasMore: boolean;
}

export function createCatalogPageSchema<Entry>(
  entrySchema: z.ZodType<Entry, Entry>,
): z.ZodType<CatalogPage<Entry>, CatalogPage<Entry>> {
  return z.object({ entries: z.array(entrySchema), hasMore: z.boolean() });
}
