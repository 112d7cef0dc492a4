import type { Task } from '../../tasks';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import {
  decodeText,
  findSibling,
  getDirectory,
  getFileName,
} from '../sourceFile';
import type { ImportOptions, SourceFile } from '../types';
import { readFieldOrigin } from './fieldOrigin';
import {
  readAbLine,
  readBoundaryRings,
  readCurveLine,
  readRecordedPath,
  readTrackLine,
  type PlaneLine,
} from './guidanceFiles';
import { LineReader } from './LineReader';

const SIGNATURE_LENGTH = 512;
const SIGNATURE =
  /^\s*\$(FieldDir|Offsets|Boundary|TrackLines|TwolTracks|CurveLines|RecPath)/im;
/** Working files, and exports that repeat the text files less exactly. */
const DIRECTORY_MEMBER =
  /^([^/]+\.txt|field\.(kml|geojson)|taskdata\.xml|zisoxml\/.*)$/i;

/** Returns whether `file` identifies its directory as an AgOpenGPS field. */
export function isAgOpenGpsFile({ path, bytes }: SourceFile): boolean {
  return (
    /(^|\/)ablines\.txt$/i.test(path) ||
    (/\.txt$/i.test(path) &&
      SIGNATURE.test(decodeText(bytes.subarray(0, SIGNATURE_LENGTH))))
  );
}

/** Returns whether AgOpenGPS wrote the file at `path` as part of the field in `directory`. */
export function isFieldDirectoryMember(
  path: string,
  directory: string,
): boolean {
  return (
    path.startsWith(directory) &&
    DIRECTORY_MEMBER.test(path.slice(directory.length))
  );
}

function readLines(
  reader: LineReader,
  readLine: (reader: LineReader) => PlaneLine,
): PlaneLine[] {
  const lines: PlaneLine[] = [];
  while (reader.peekLine()) {
    lines.push(readLine(reader));
  }
  return lines;
}

/** Reads the field directory that holds `file`, from its `members`. */
export function* parseAgOpenGps(
  file: SourceFile,
  members: readonly SourceFile[],
  { encoding }: ImportOptions,
  collector: ItemCollector,
): Task<void> {
  if (!findSibling(members, file, 'Field.txt')) {
    throw new ImportError('missingFile', { name: 'Field.txt' });
  }
  const openFile = (fileName: string): LineReader => {
    const member = findSibling(members, file, fileName);
    return new LineReader(
      fileName,
      member ? decodeText(member.bytes, encoding) : '',
    );
  };
  const {
    name: storedName,
    toLatLon,
    notices,
  } = readFieldOrigin(openFile('Field.txt'));
  const name =
    getFileName(getDirectory(file.path).replace(/(\.zip)?\/$/i, '')) ||
    storedName;
  const [boundary, ...obstacles] = readBoundaryRings(
    openFile('Boundary.txt'),
  ).map(ring => ring.map(toLatLon));
  const parentId = boundary
    ? collector.addField({ name, boundary, obstacles, notices })
    : null;
  if (!boundary) {
    collector.skipItem(name, 'noBoundary');
  }
  yield 0.3;
  // Some versions write each line to the older files too.
  const trackLines = readLines(openFile('TrackLines.txt'), readTrackLine);
  const guidanceLines =
    trackLines.length > 0
      ? trackLines
      : [
          ...readLines(openFile('ABLines.txt'), readAbLine),
          ...readLines(openFile('CurveLines.txt'), readCurveLine),
        ];
  yield 0.6;
  const recordedPaths = readLines(
    openFile('RecPath.txt'),
    readRecordedPath,
  ).filter(({ points }) => points.length > 0);
  for (const { isPivot, ...line } of [...guidanceLines, ...recordedPaths]) {
    if (isPivot) {
      collector.skipItem(line.name, 'pivot');
    } else {
      collector.addPath({
        ...line,
        name: line.name || name,
        parentId,
        points: line.points.map(toLatLon),
        notices: [...notices, ...(line.notices ?? [])],
      });
    }
    yield 0.9;
  }
}
