import type { Point } from '@furrowline/contracts';
import { parseDecimal } from '../coordinates';
import { ImportError } from '../ImportError';
import { checkPointCount } from '../limits';

/** Reads the lines of an AgOpenGPS text file in order, and locates each refusal. */
export class LineReader {
  /** The first line where it starts with `$`; otherwise empty. */
  readonly header: string;
  private readonly fileName: string;
  private readonly lines: string[];
  private lineIndex = 0;

  constructor(fileName: string, text: string) {
    this.fileName = fileName;
    this.lines = text.trimEnd().split(/\r*\n|\r/);
    this.header = this.peekLine()?.startsWith('$') ? this.readLine() : '';
  }

  /** Returns the non-blank line that follows `skipCount` others, without consuming any. */
  peekLine(skipCount = 0): string | undefined {
    let remainingCount = skipCount;
    for (let index = this.lineIndex; index < this.lines.length; index++) {
      const line = this.lines[index].trim();
      if (line !== '' && remainingCount-- === 0) {
        return line;
      }
    }
    return undefined;
  }

  /** Consumes and returns the next non-blank line. */
  readLine(): string {
    while (this.lineIndex < this.lines.length) {
      const line = this.lines[this.lineIndex++].trim();
      if (line !== '') {
        return line;
      }
    }
    throw new ImportError('damagedFile', {}, { fileName: this.fileName });
  }

  readNumber(): number {
    return this.parseNumber(this.readLine().replace(',', '.'));
  }

  /** Reads `easting,northing` from a row of at most `maxValueCount` values; more mean decimal commas. */
  readPoint(maxValueCount: number): Point {
    const values = this.readLine().split(',');
    if (values.length > maxValueCount) {
      throw this.createError();
    }
    return { x: this.parseNumber(values[0]), y: this.parseNumber(values[1]) };
  }

  /** Reads a point count and that many rows. */
  readPoints(maxValueCount: number): Point[] {
    const pointCount = this.readNumber();
    if (!Number.isInteger(pointCount) || pointCount < 0) {
      throw this.createError();
    }
    checkPointCount(pointCount);
    return Array.from({ length: pointCount }, () =>
      this.readPoint(maxValueCount),
    );
  }

  /** Parses `text`, a part of the line that was read last. */
  parseNumber(text: string | undefined): number {
    const value = parseDecimal(text);
    if (!Number.isFinite(value)) {
      throw this.createError();
    }
    return value;
  }

  /** Returns a refusal of the line that was read last. */
  createError(): ImportError {
    return new ImportError(
      'invalidValue',
      { value: this.lines[this.lineIndex - 1].trim() },
      { fileName: this.fileName, rowNumber: this.lineIndex },
    );
  }
}
