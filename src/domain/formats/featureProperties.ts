import { toScalarText, type JsonObject } from './json/jsonValue';
import type { ImportedField } from './types';

/** Property names that hold an item's name, in lower case and in order of preference. */
const NAME_KEYS = [
  'name',
  '圃場名',
  'ほ場名',
  '名称',
  '名前',
  '필지명',
  '이름',
  '명칭',
  'field_name',
  'fieldname',
  'field',
  'title',
  'label',
  '地番',
  '지번',
  'jibun',
  'polygon_uuid',
  'polygon_uu',
  '筆ポリゴン',
  'pnu',
];
const NAME_RANKS = new Map(NAME_KEYS.map((key, rank) => [key, rank]));

const LAND_TYPES = new Map<string, ImportedField['landType']>([
  ['100', 'paddy'],
  ['田', 'paddy'],
  ['200', 'upland'],
  ['畑', 'upland'],
]);

/** Returns the name among the `properties` of a GeoJSON feature, KML placemark or shapefile record, or an empty string. */
export function findFeatureName(properties: JsonObject): string {
  let name = '';
  let bestRank = Infinity;
  for (const key in properties) {
    const rank = NAME_RANKS.get(key.trim().toLowerCase()) ?? Infinity;
    const text = rank < bestRank ? toScalarText(properties[key]).trim() : '';
    if (text !== '') {
      name = text;
      bestRank = rank;
    }
  }
  return name;
}

/** Returns the land use of a 筆ポリゴン parcel, or null for any other feature. */
export function findLandType(
  properties: JsonObject,
): ImportedField['landType'] {
  return (
    LAND_TYPES.get(
      toScalarText(properties.land_type ?? properties['耕地の種類']),
    ) ?? null
  );
}
