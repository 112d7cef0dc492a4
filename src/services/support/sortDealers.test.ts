import { buildDealers } from '../../../dev/testing/dealers';
import { computeDistanceM } from '../../domain/geodesy/geodesic';
import { sortDealers } from './sortDealers';

const DEALERS = [
  { name: '다', region: '충청남도', lat: 0, lon: 2 },
  { name: '나', region: '경기도', lat: 0, lon: 3 },
  { name: '가', region: '충청남도', lat: 0, lon: -1 },
];

test('sorts by distance from the origin', () => {
  const dealers = sortDealers(DEALERS, { lat: 0, lon: 0 }, 'ko');
  expect(dealers.map(({ name }) => name)).toEqual(['가', '다', '나']);
});

test('distances are within 0.6% of the geodesic ones', () => {
  const origin = { lat: 35.8, lon: 126.9 };
  for (const dealer of sortDealers(buildDealers(100), origin, 'ja')) {
    const ratio = dealer.distanceM / computeDistanceM(origin, dealer);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.006);
  }
});

test('sorts by region and name without an origin', () => {
  const dealers = sortDealers(DEALERS, null, 'ko');
  expect(dealers.map(({ name }) => name)).toEqual(['나', '가', '다']);
  expect(dealers[0].distanceM).toBeNull();
});
