import { filterBySearchText } from './filterBySearchText';

const NAMES = ['圃場 3', 'ハウス裏', '윗 논'];

test.each([
  ['圃場３', '圃場 3'],
  ['はうす', 'ハウス裏'],
  ['ﾊｳｽ', 'ハウス裏'],
  ['윗논', '윗 논'],
])('%s finds %s', (searchText, expected) => {
  expect(filterBySearchText(NAMES, searchText, String)).toEqual([expected]);
});
