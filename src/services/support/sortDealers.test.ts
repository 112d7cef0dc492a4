import { sortDealers } from './sortDealers';

const DEALERS = [
  { name: '다', region: '충청남도', lat: 0, lon: 2 },
  { name: '나', region: '경기도', lat: 0, lon: 3 },
  { name: '가', region: '충청남도', lat: 0, lon: -1 },
];

test('sorts by geodesic distance from the origin', () => {
  const dealers = sortDealers(DEALERS, { lat: 0, lon: 0 }, 'ko');
  expect(dealers.map(({ name }) => name)).toEqual(['가', '다', '나']);
  expect(dealers[0].distanceM).toBeCloseTo(111_319.49, 1);
});

test('sorts by region and name without an origin', () => {
  const dealers = sortDealers(DEALERS, null, 'ko');
  expect(dealers.map(({ name }) => name)).toEqual(['나', '가', '다']);
  expect(dealers[0].distanceM).toBeNull();
});
