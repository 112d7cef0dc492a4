import type { Axis } from './coordinates';
import { ImportError } from './ImportError';

const AXIS_WORDS = {
  lat: /\b(lat|latt?itude?|breite|breitengrad)\b|[緯纬]\s?度|北緯|위\s?도|북위/,
  lon: /\b(lon|lng|long|longt?itude?|länge|längengrad)\b|[経經经]\s?度|東経|경\s?도|동경/,
};
const NEUTRAL_WORDS =
  /\b(dd|dms|deg|degrees?|decimal|wgs|jgd|gps|gnss|[ne])\b|[度도\d\s°()[\].:#"']/g;

function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .replace(/([a-z]|GPS|GNSS)(L[ao][a-z]|Lng|Deg)/g, '$1 $2')
    .replace(/_|\d+/g, ' ')
    .toLowerCase()
    .trim();
}

/** Returns the indices of the labels that name `axis`, preferring `Latitude` to `Latitude RMS`. */
function findLabelIndices(labels: readonly string[], axis: Axis): number[] {
  const otherWords = AXIS_WORDS[axis === 'lat' ? 'lon' : 'lat'];
  const indices = labels.flatMap((label, index) =>
    AXIS_WORDS[axis].test(label) && !otherWords.test(label) ? [index] : [],
  );
  const exactIndices = indices.filter(
    index =>
      labels[index].replace(AXIS_WORDS[axis], '').replace(NEUTRAL_WORDS, '') ===
      '',
  );
  return exactIndices.length > 0 ? exactIndices : indices;
}

/**
 * Finds latitude and longitude among the column or attribute names `labels`.
 * Returns null unless both are named, and throws when either is named twice.
 */
export function findAxisIndices(
  labels: readonly string[],
): Record<Axis, number> | null {
  const normalizedLabels = labels.map(normalizeLabel);
  const latIndices = findLabelIndices(normalizedLabels, 'lat');
  const lonIndices = findLabelIndices(normalizedLabels, 'lon');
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
