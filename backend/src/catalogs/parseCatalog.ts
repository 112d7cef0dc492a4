import {
  MAX_CATALOG_ENTRY_COUNT,
  type CatalogEntry,
  type CatalogName,
} from '@furrowline/contracts';
import { z } from 'zod';
import { parseCsvRows, parseJsonRows } from './parseRows';
import { ROW_SCHEMAS } from './rowSchemas';

const MAX_REPORTED_ERROR_COUNT = 20;

/** Converts a CSV or JSON value to one line of trimmed text. */
const cellSchema = z
  .union([z.string(), z.number()], { error: 'must be text or a number' })
  .nullish()
  .transform(value =>
    String(value ?? '')
      .normalize('NFC')
      .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim(),
  );

/** Parses CSV or JSON `text`. Any invalid row rejects all of it, with an error that lists the rows. */
export function parseCatalog(name: CatalogName, text: string): CatalogEntry[] {
  const entrySchema: z.ZodType<CatalogEntry> = ROW_SCHEMAS[name];
  const columnNames = Object.keys(ROW_SCHEMAS[name].shape);
  const rows = /^\s*[[{]/.test(text)
    ? parseJsonRows(text)
    : parseCsvRows(text, columnNames);
  if (rows.length === 0 || rows.length > MAX_CATALOG_ENTRY_COUNT) {
    throw new Error(
      `entry count must be within 1..${MAX_CATALOG_ENTRY_COUNT}, received ${rows.length}`,
    );
  }
  const cellsSchema: z.ZodType = z.object(
    Object.fromEntries(columnNames.map(column => [column, cellSchema])),
  );
  const rowSchema = cellsSchema.pipe(entrySchema);
  const entries: CatalogEntry[] = [];
  const errors: string[] = [];
  const locationsById = new Map<string, string>();
  for (const { location, cells } of rows) {
    const { data: entry, error } = rowSchema.safeParse(cells, {
      error: ({ input }) => (input === '' ? 'must not be empty' : undefined),
    });
    if (error) {
      for (const { path, message } of error.issues) {
        const column = path.join();
        const value = JSON.stringify(cells[column] ?? '').slice(0, 80);
        errors.push(`${location}, ${column} ${value}: ${message}`);
      }
    } else if (locationsById.has(entry.id)) {
      const firstLocation = locationsById.get(entry.id);
      errors.push(`${location}, id "${entry.id}": repeats ${firstLocation}`);
    } else {
      locationsById.set(entry.id, location);
      entries.push(entry);
    }
    if (errors.length >= MAX_REPORTED_ERROR_COUNT) {
      break;
    }
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  return entries;
}
