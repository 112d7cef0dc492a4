import type { Task } from '../../tasks';
import { parsePosition, readPositions } from '../coordinates';
import type { ItemCollector } from '../ItemCollector';
import { findChildren, getChildText, type XmlElement } from './xmlTree';

function collectLine(
  elements: XmlElement[],
  name: string,
  collector: ItemCollector,
): void {
  collector.addPath({
    name,
    points: readPositions(elements, name, ({ attributes }) =>
      parsePosition(attributes.lat, attributes.lon),
    ),
  });
}

/** Reads each route and each track segment as a path. Segments are never joined. */
export function* parseGpx(
  root: XmlElement,
  collector: ItemCollector,
): Task<void> {
  for (const [index, element] of root.children.entries()) {
    const name = getChildText(element, 'name');
    if (element.name === 'wpt') {
      collector.skipItem(name, 'marker');
    } else if (element.name === 'rte') {
      collectLine(findChildren(element, 'rtept'), name, collector);
    } else if (element.name === 'trk') {
      const segments = findChildren(element, 'trkseg');
      for (const segment of segments.length > 0 ? segments : [element]) {
        collectLine(findChildren(segment, 'trkpt'), name, collector);
      }
    }
    yield index / root.children.length;
  }
}
