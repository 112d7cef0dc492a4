import { toTuples } from '../../dev/testing/importFixtures';
import { getFarmPositions } from './fields';

/** Unconsolidated paddies on both sides of a farm road, as `x,y` pairs in `farmPlane`. */
const PADDY_OUTLINES = [
  '3,0 17,1 18,21 10,22 2,21',
  '19,1 33,2 35,12 34,23 20,21',
  '35,2 50,4 49,24 36,23 37,12',
  '52,4 84,9 92,24 85,41 60,36 51,25',
  '2,23 10,24 39,26 37,58 18,61 1,56',
  '41,26 50,27 58,38 84,44 78,63 55,66 39,59',
  '1,59 18,64 37,61 35,84 14,90 0,83',
  '39,62 55,69 77,66 66,88 37,85',
  '-3,0 -3,42 -19,45 -27,30 -25,-2',
  '-27,-2 -29,30 -38,36 -52,28 -49,-5',
  '-4,45 -6,84 -30,80 -33,60 -20,48',
  '-29,33 -22,46 -35,58 -55,55 -54,31 -39,39',
];

/** Returns the paddies in the layout of MAFF's 筆ポリゴン GeoJSON, which has no names. */
export function buildPaddyFile() {
  const features = PADDY_OUTLINES.map(getFarmPositions).map((ring, index) => ({
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [toTuples([...ring, ring[0]])] },
    properties: {
      polygon_uuid: `${1001 + index}c3e0-5b1d-4f6a-9c27-8e40d1a7b352`,
      land_type: 100,
      issue_year: 2026,
      local_government_cd: '012106',
    },
  }));
  return JSON.stringify({
    type: 'FeatureCollection',
    crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::6668' } },
    features,
  });
}
