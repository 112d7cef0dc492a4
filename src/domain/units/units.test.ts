import { formatInputValue, parseInputValue, parseNumber } from './numberInput';
import { formatNumber, selectUnit } from './units';

const METRIC = { unitSystem: 'metric', areaUnit: 'hectare' };
const IMPERIAL = { unitSystem: 'imperial', areaUnit: 'acre' };

test.each([
  ['2.4', 2.4],
  ['2,4', 2.4],
  ['２．４', 2.4],
  ['２。４', 2.4],
  [' \u30002.4 ', 2.4],
  ['1,000', 1000],
  ['１，０００', 1000],
  ['1,234.5', 1234.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['ー０．３', -0.3],
  ['−1', -1],
])('parseNumber reads %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '-', '1e3', '0x10', '1.2.3', '1,2,3', '1.000,5', '2 4'])(
  'parseNumber rejects %j',
  text => {
    expect(parseNumber(text)).toBeNaN();
  },
);

test('input accepts its own unit symbol and rejects any other', () => {
  const unit = selectUnit('dimension', METRIC);
  const range = { min: 0, max: 40 };
  expect(parseInputValue('２．４ｍ', unit, range)).toBe(2.4);
  expect(parseInputValue('24 cm', unit, range)).toBeNaN();
  expect(parseInputValue('24 mm', unit, range)).toBeNaN();
});

test('a limit typed as displayed in feet is exactly that limit', () => {
  const unit = selectUnit('length', IMPERIAL);
  const range = { min: 1, max: 5000 };
  expect(formatInputValue(5000, unit)).toBe('16,404.199');
  expect(parseInputValue('16,404.199', unit, range)).toBe(5000);
  expect(parseInputValue('10', unit, range)).toBe(3.048);
});

test.each([
  ['area', 0.3, METRIC, '0.30 ha'],
  ['area', 0.3, { ...METRIC, areaUnit: 'are' }, '30.0 a'],
  ['area', 0.3, { ...METRIC, areaUnit: 'squareMetre' }, '3,000 m²'],
  ['area', 1, { ...METRIC, areaUnit: 'tan' }, '10.08 反'],
  ['area', 1, { ...METRIC, areaUnit: 'pyeong' }, '3,025 평'],
  ['area', 1, IMPERIAL, '2.47 ac'],
  ['distance', 999, METRIC, '999 m'],
  ['distance', 1234, METRIC, '1.23 km'],
  ['distance', 430_030, METRIC, '430 km'],
  ['distance', 3218.688, IMPERIAL, '2.00 mi'],
  ['dimension', 2.4, METRIC, '2.4 m'],
  ['offset', 2.54, IMPERIAL, '1 in'],
  ['speed', 8, IMPERIAL, '5.0 mph'],
  ['angle', -0.01, METRIC, '0.0°'],
  ['ratio', 0.974, METRIC, '97%'],
])('%s %d is formatted for %j as %s', (quantity, value, units, expected) => {
  const unit = selectUnit(quantity, units, value);
  expect(formatNumber(value, unit) + unit.suffix).toBe(expected);
});
