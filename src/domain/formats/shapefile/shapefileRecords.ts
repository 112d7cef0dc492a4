import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import type { Geometry } from 'geojson';
import './shpjsGlobals';
import { parseDbf, parseShp } from 'shpjs';
import { ImportError } from '../ImportError';
import type { JsonObject } from '../json/jsonValue';
import { createDataView, decodeText } from '../sourceFile';
import type { SourceFile } from '../types';

const SHP_FILE_CODE = 9994;
const ShpOffset = { fileLength: 24, shapeType: 32 };
const DbfOffset = { recordCount: 4 };
const POLYGON_TYPES = [5, 15, 25];
const POLYLINE_TYPE = 3;
const CODE_PAGE_LABELS = new Map([
  ['932', 'shift_jis'],
  ['949', 'euc-kr'],
  ['65001', 'utf-8'],
]);

interface ShapeRecords {
  /** The lines of each geometry are rings. */
  isPolygon: boolean;
  geometries: (Geometry | null)[];
}

export function readShapeRecords(shp: SourceFile): ShapeRecords {
  try {
    const view = createDataView(shp.bytes);
    const sizeBytes = view.getUint32(ShpOffset.fileLength) * 2;
    if (view.getInt32(0) !== SHP_FILE_CODE || sizeBytes > view.byteLength) {
      throw new RangeError('The file code or the declared length is invalid');
    }
    const isPolygon = POLYGON_TYPES.includes(
      view.getInt32(ShpOffset.shapeType, true),
    );
    const bytes = new Uint8Array(shp.bytes);
    // shpjs drops a hole that crosses its boundary. Polygon and polyline records
    // share one layout, so reading the former as the latter keeps every ring.
    if (isPolygon) {
      bytes[ShpOffset.shapeType] = POLYLINE_TYPE;
    }
    return { isPolygon, geometries: parseShp(bytes) };
  } catch {
    throw new ImportError('damagedFile');
  }
}

/** Reads the attributes of `geometries`. Returns null when `dbf` is damaged or has other records. */
export function readAttributeRecords(
  dbf: SourceFile,
  geometries: ShapeRecords['geometries'],
  encoding: string,
): JsonObject[] | null {
  try {
    const recordCount = createDataView(dbf.bytes).getUint32(
      DbfOffset.recordCount,
      true,
    );
    // Padding at the end of a .shp reads as further null shapes.
    const isMatching =
      recordCount <= geometries.length &&
      !geometries.slice(recordCount).some(Boolean);
    return isMatching ? parseDbf(dbf.bytes, encoding) : null;
  } catch {
    return null;
  }
}

/** Returns the encoding that a `.cpg` file names by label or by Windows code page. */
export function readCodePage(cpg: SourceFile): string | null {
  const label = decodeText(cpg.bytes).trim();
  const codePage = /^(?:ANSI |CP|MS)?(\d+)$/i.exec(label)?.[1];
  return normalizeEncoding(
    codePage ? CODE_PAGE_LABELS.get(codePage) ?? `windows-${codePage}` : label,
  );
}
