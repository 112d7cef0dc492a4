/**
 * A cyclic order of passes. One virtual pass closes the cycle: its start end is
 * linked to the route's last exit, and its other end to the route's first entry.
 */
export interface Tour {
  /** The end that each end is linked to. */
  mates: Int32Array;
  /** The index of each end in travel order, beginning at the virtual pass's exit. */
  positions: Int32Array;
}

function updatePositions({ mates, positions }: Tour): void {
  let exit = mates.length - 1;
  for (let position = 0; position < mates.length; position += 2) {
    positions[exit] = position;
    positions[mates[exit]] = position + 1;
    exit = mates[exit] ^ 1;
  }
}

/** Links `ends[1]` to `ends[2]`, `ends[3]` to `ends[4]`, and so on, and the last end to `ends[0]`. */
export function applyExchange(tour: Tour, ends: readonly number[]): void {
  for (let index = 1; index < ends.length; index += 2) {
    const next = ends[(index + 1) % ends.length];
    tour.mates[ends[index]] = next;
    tour.mates[next] = ends[index];
  }
  updatePositions(tour);
}

export function createTour(entries: readonly number[]): Tour {
  const endCount = 2 * entries.length + 2;
  const tour = {
    mates: new Int32Array(endCount),
    positions: new Int32Array(endCount),
  };
  applyExchange(
    tour,
    [...entries, endCount - 2].flatMap(entry => [entry, entry ^ 1]),
  );
  return tour;
}

export function listEntries({ mates }: Tour): number[] {
  const entries: number[] = [];
  for (
    let entry = mates[mates.length - 1];
    entry < mates.length - 2;
    entry = mates[entry ^ 1]
  ) {
    entries.push(entry);
  }
  return entries;
}

/** Tests whether `applyExchange` would leave one cycle. Each pair `ends[2i]`, `ends[2i + 1]` is a current link. */
export function isExchangeValid(
  { positions }: Tour,
  ends: readonly number[],
): boolean {
  const count = ends.length;
  let visitedCount = 0;
  let index = 0;
  do {
    // Follows the tour away from the removed link, up to the next removed link.
    const position = positions[ends[index]];
    const direction = position % 2 === 1 ? 1 : -1;
    let nearestIndex = index;
    let nearestDistance = Infinity;
    for (let other = 0; other < count; other++) {
      const distance =
        (direction * (positions[ends[other]] - position) + positions.length) %
        positions.length;
      if (other !== index && distance < nearestDistance) {
        nearestIndex = other;
        nearestDistance = distance;
      }
    }
    index = (nearestIndex + (nearestIndex % 2 === 1 ? 1 : count - 1)) % count;
    visitedCount += 2;
  } while (index !== 0);
  return visitedCount === count;
}
