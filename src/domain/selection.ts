/** Returns the first of `items` with the lowest finite score. */
export function findMinimum<Item>(
  items: readonly Item[],
  computeScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = Infinity;
  for (let index = 0; index < items.length; index++) {
    const score = computeScore(items[index]);
    if (score < bestScore) {
      best = items[index];
      bestScore = score;
    }
  }
  return best;
}

/** Returns the `count` items with the lowest scores, in ascending order; ties keep their input order. */
export function selectLowest<Item>(
  items: readonly Item[],
  count: number,
  computeScore: (item: Item) => number,
): Item[] {
  const selected: Item[] = [];
  const scores: number[] = [];
  for (let itemIndex = 0; itemIndex < items.length; itemIndex++) {
    const score = computeScore(items[itemIndex]);
    if (scores.length < count || score < scores[count - 1]) {
      let index = Math.min(scores.length, count - 1);
      for (; index > 0 && scores[index - 1] > score; index--) {
        scores[index] = scores[index - 1];
        selected[index] = selected[index - 1];
      }
      scores[index] = score;
      selected[index] = items[itemIndex];
    }
  }
  return selected;
}
