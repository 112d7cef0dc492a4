import type { FieldGeometry, LatLon } from '@furrowline/contracts';
import type { BoundaryProblemCode } from '../boundary/validateFieldRings';
import type { ImportError } from './ImportError';

export const TEXT_ENCODINGS = ['UTF-8', 'Shift_JIS', 'EUC-KR'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export interface ImportOptions {
  /** Applies to text without a byte order mark. UTF-8 yields to an encoding that the file declares. */
  encoding: TextEncoding;
  /** Reads a shapefile that has no `.prj` as WGS84 degrees. */
  assumeWgs84: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  encoding: 'UTF-8',
  assumeWgs84: false,
};

export interface SourceFile {
  /** Relative, with `/` separators. An archive counts as a directory. */
  path: string;
  bytes: Uint8Array;
}

/** Something that the importer assumed or changed, and the user should check. */
export type ImportNotice =
  | 'axesSwapped'
  | 'boundaryRepaired'
  | 'columnsAssumed'
  | 'headingLine'
  | 'jgd2000'
  | 'longSegment'
  | 'missingPositions'
  | 'obstaclesRepaired'
  | 'originRepaired'
  | 'tracedParcel';

export interface ImportedField extends FieldGeometry {
  /** Unique among the items of one import. */
  id: number;
  name: string;
  /** Land use of a 筆ポリゴン parcel, whose `name` is only its identifier. */
  landType: 'paddy' | 'upland' | null;
  notices: ImportNotice[];
}

export interface ImportedPath {
  id: number;
  name: string;
  points: LatLon[];
  lengthM: number;
  /** The `ImportedField` that the file assigns this path to. */
  parentId: number | null;
  /** The suggested way to drive it. */
  replayAsRecorded: boolean;
  /** Set when the line marks the edge of a swath: its centre is half a spacing plus `lateralOffsetM` to the right. */
  swathEdge: { lateralOffsetM: number } | null;
  notices: ImportNotice[];
}

export type SkipReason =
  | 'coverage'
  | 'duplicate'
  | 'empty'
  | 'marker'
  | 'noBoundary'
  | 'pivot'
  | 'unreadableNames'
  | 'unsupportedItem';

export type SkippedItem = { name: string } & (
  | { reason: SkipReason }
  | { reason: 'invalidBoundary'; problemCode: BoundaryProblemCode }
  | { reason: 'invalidFile'; error: ImportError }
);

export interface ImportContent {
  fields: ImportedField[];
  paths: ImportedPath[];
  skipped: SkippedItem[];
}
