import type { Axis } from './coordinates';
import { ImportError } from './ImportError';

const AXIS_WORDS = {
  lat: /\b(lat|latt?itude?|breite|breitengrad)\b|[緯纬]\s?度|北緯|위\s?도|북위/,
  lon: /\b(lon|lng|long|longt?itude?|länge|längengrad)\b|[経經经]\s?度|東経|경\s?도|동경/,
};
const NEUTRAL_WORDS =
  /\b(d+\.?m+s*|dd|deg|degrees?|decimal|wgs|jgd|gps|gnss|start|end|[ne])\b|[始起終]点|[시기종]점|世界測地系|度分秒|도분초|[度十進도십진\d\s°()[\].:#"']/g;

function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .replace(/([a-z]|GPS|GNSS)(L[ao][a-z]|Lng|Deg)/g, '$1 $2')
    .replace(/_|\d+/g, ' ')
    .toLowerCase()
    .trim();
}

/** Returns whether `label` announces degrees, minutes and seconds. */
export function isSexagesimalLabel(label: string): boolean {
  return /dms|dd\.?mm|度分|도분|60[進진]/i.test(label.normalize('NFKC'));
}

/** Returns the `indices` that satisfy `predicate`, or all of them where none does. */
function preferIndices(
  indices: number[],
  predicate: (index: number) => boolean,
): number[] {
  return indices.some(predicate) ? indices.filter(predicate) : indices;
}

/** Returns the indices of the labels that name `axis`, preferring `Latitude` to `Latitude RMS` and `Latitude DMS`. */
function findLabelIndices(
  labels: readonly string[],
  normalizedLabels: readonly string[],
  axis: Axis,
): number[] {
  const otherWords = AXIS_WORDS[axis === 'lat' ? 'lon' : 'lat'];
  const indices = normalizedLabels.flatMap((label, index) =>
    AXIS_WORDS[axis].test(label) && !otherWords.test(label) ? [index] : [],
  );
  if (indices.length < 2) {
    return indices;
  }
  const exactIndices = preferIndices(
    indices,
    index =>
      normalizedLabels[index]
        .replace(AXIS_WORDS[axis], '')
        .replace(NEUTRAL_WORDS, '') === '',
  );
  return preferIndices(
    exactIndices,
    index => !isSexagesimalLabel(labels[index]),
  );
}

/**
 * Finds latitude and longitude among the column or attribute names `labels`.
 * Returns null unless both are named, and throws when either is named twice.
 */
export function findAxisIndices(
  labels: readonly string[],
): Record<Axis, number> | null {
  const normalizedLabels = labels.map(normalizeLabel);
  const latIndices = findLabelIndices(labels, normalizedLabels, 'lat');
  const lonIndices = findLabelIndices(labels, normalizedLabels, 'lon');
  if (latIndices.length === 0 || lonIndices.length === 0) {
    return null;
  }
  const repeatedIndices = [latIndices, lonIndices].find(
    indices => indices.length > 1,
  );
  if (repeatedIndices) {
    throw new ImportError('ambiguousColumns', {
      value: repeatedIndices.map(index => labels[index]).join(', '),
    });
  }
  return { lat: latIndices[0], lon: lonIndices[0] };
}
