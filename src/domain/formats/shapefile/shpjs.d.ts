declare module 'shpjs' {
  import type { Geometry } from 'geojson';

  /** Returns the geometry of each record, in the file's own coordinates. */
  export function parseShp(shp: Uint8Array): (Geometry | null)[];
  export function parseDbf(
    dbf: Uint8Array,
    encoding: string,
  ): Record<string, unknown>[];
}
