import { scaleProgress, type Task } from '../../tasks';
import { ImportError } from '../ImportError';
import type { ItemCollector } from '../ItemCollector';
import { checkPointCount } from '../limits';
import { parseGpx } from './parseGpx';
import { parseIsoXml } from './parseIsoXml';
import { parseKml } from './parseKml';
import { parseXmlTree } from './xmlTree';

const TREE_PROGRESS = 0.85;

/** Refuses an oversized file before its tree is built. */
function checkPointElementCount(text: string): void {
  // A point element, or the end of a KML tuple.
  const pattern = /<(?:trkpt|rtept|PNT|gx:coord)[\s>]|,[-\d.]+\s/g;
  let pointCount = 0;
  while (pattern.test(text)) {
    checkPointCount(++pointCount);
  }
}

/** Reads KML, GPX or ISOXML, as the root element says. */
export function* parseXml(
  text: string,
  hasSibling: (fileName: string) => boolean,
  collector: ItemCollector,
): Task<void> {
  checkPointElementCount(text);
  const root = yield* scaleProgress(parseXmlTree(text), 0, TREE_PROGRESS);
  let task: Task<void>;
  if (['kml', 'document', 'folder', 'placemark'].includes(root.name)) {
    task = parseKml(root, collector);
  } else if (root.name === 'gpx') {
    task = parseGpx(root, collector);
  } else if (['iso11783_taskdata', 'xfc'].includes(root.name)) {
    task = parseIsoXml(root, hasSibling, collector);
  } else {
    throw new ImportError('unsupportedFormat');
  }
  yield* scaleProgress(task, TREE_PROGRESS, 1);
}
