import {
  dealerSchema,
  emailSchema,
  languageSchema,
  supportItemSchema,
  type CatalogName,
} from '@furrowline/contracts';
import { z } from 'zod';

const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;
/** International, domestic with its leading 0, or a Korean business number such as 1588-0000. */
const PHONE_DIGITS_PATTERN = /^(\+[1-9]\d{6,14}|0\d{7,11}|1[568]\d{6})$/;

const asciiCellSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(cell => cell.replace(DASH_PATTERN, '-'));

// No coordinate reaches 1,000, so a comma can only be a decimal separator.
const degreesSchema = asciiCellSchema
  .regex(/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i, 'must be in decimal degrees')
  .transform(cell => Number(cell.replace(',', '.')));

const phoneSchema = asciiCellSchema.refine(
  cell => PHONE_DIGITS_PATTERN.test(cell.replace(/[\s().-]/g, '')),
  'must be one phone number that starts with 0 or + (a spreadsheet drops a leading 0 unless the column is formatted as text)',
);

/** Convert a row of trimmed text cells into a catalog entry. */
export const ROW_SCHEMAS = {
  dealers: dealerSchema.extend({
    lat: degreesSchema.pipe(dealerSchema.shape.lat),
    lon: degreesSchema.pipe(dealerSchema.shape.lon),
    phone: phoneSchema.pipe(dealerSchema.shape.phone),
    email: z.union([z.literal(''), emailSchema]),
  }),
  'support-items': supportItemSchema.extend({
    kind: asciiCellSchema.toLowerCase().pipe(supportItemSchema.shape.kind),
    language: asciiCellSchema
      .toLowerCase()
      .overwrite(tag => tag.split(/[-_]/)[0])
      .pipe(languageSchema),
    url: z
      .url({
        protocol: /^https$/,
        normalize: true,
        error: 'must be an https URL',
      })
      .pipe(supportItemSchema.shape.url),
  }),
} satisfies Record<CatalogName, z.ZodObject>;
