import type { LatLon } from '@furrowline/contracts';
import { countFieldVertices, type FieldRings } from '../boundary/fieldRings';
import { checkPointCount } from './limits';
import { normalizeName } from './names';
import type {
  ImportedField,
  ImportedPath,
  SkippedItem,
  SkipReason,
} from './types';

type FieldInput = FieldRings & Partial<Omit<ImportedField, 'id'>>;
type PathInput = { points: LatLon[] } & Partial<
  Omit<ImportedPath, 'id' | 'lengthM'>
>;
export type CollectedPath = PathInput & Pick<ImportedPath, 'id' | 'name'>;

/** Counters that the files of one import share. */
interface ImportCounters {
  itemCount: number;
  pointCount: number;
}

/** Receives the unvalidated items of one file or field directory from its parser. */
export class ItemCollector {
  readonly fields: ImportedField[] = [];
  readonly paths: CollectedPath[] = [];
  readonly skipped: SkippedItem[] = [];
  private readonly defaultName: string;
  private readonly counters: ImportCounters;

  /** Items without a name of their own get `defaultName`. */
  constructor(
    defaultName: string,
    counters: ImportCounters = { itemCount: 0, pointCount: 0 },
  ) {
    this.defaultName = normalizeName(defaultName) || '-';
    this.counters = counters;
  }

  /** Returns the id of the field. */
  addField(field: FieldInput): number {
    const {
      boundary,
      obstacles,
      entrance = null,
      landType = null,
      notices = [],
    } = field;
    const id = this.registerItem(countFieldVertices(field));
    const name = this.resolveName(field.name);
    this.fields.push({
      id,
      name,
      boundary,
      obstacles,
      entrance,
      landType,
      notices,
    });
    return id;
  }

  addObstacle(field: ImportedField, obstacle: LatLon[]): void {
    this.registerItem(obstacle.length);
    field.obstacles.push(obstacle);
  }

  addPath(path: PathInput): void {
    const id = this.registerItem(path.points.length);
    this.paths.push({ ...path, id, name: this.resolveName(path.name) });
  }

  skipItem(name: string | undefined, reason: SkipReason): void {
    this.registerItem(0);
    this.skipped.push({ name: this.resolveName(name), reason });
  }

  private registerItem(pointCount: number): number {
    // An item without points counts as one, so that the limit bounds their number too.
    this.counters.pointCount += Math.max(1, pointCount);
    checkPointCount(this.counters.pointCount);
    return this.counters.itemCount++;
  }

  private resolveName(name = ''): string {
    return normalizeName(name) || this.defaultName;
  }
}
