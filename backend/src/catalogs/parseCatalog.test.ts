import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildDealers } from '../../../dev/testing/dealers';
import { parseCatalog } from './parseCatalog';
import { readCatalogFile } from './readCatalogFile';

const HEADER = 'id,name,lat,lon,phone,email,region';
const ROW = '7,みのり農機,37.9,139.05,025-000-0101,info@example.com,新潟県';
const DEALER = {
  id: '7',
  name: 'みのり農機',
  lat: 37.9,
  lon: 139.05,
  phone: '025-000-0101',
  email: 'info@example.com',
  region: '新潟県',
};

test.each([
  ['plain CSV', `${HEADER}\n${ROW}`],
  [
    'a title and blank rows',
    `販売店一覧\r\n\r\n${HEADER}\r\n,,,,,,\n${ROW}\r\n`,
  ],
  [
    'semicolons and decimal commas',
    `${HEADER}\n${ROW}`.replaceAll(',', ';').replace(/\.(\d)/g, ',$1'),
  ],
  [
    'other columns and full-width values',
    'Region\tID\tFax\tName\tLongitude\tLatitude\tPhone\tE-mail\n' +
      '新潟県\t7\t1\t みのり農機　\t１３９．０５\t37.9\t０２５ー０００−０１０１\tINFO@example.com',
  ],
  ['JSON', JSON.stringify([{ ...DEALER, id: 7, lat: '37.9' }])],
])('reads %s', (_title, text) => {
  expect(parseCatalog('dealers', text)).toEqual([DEALER]);
});

test('any name survives CSV quoting with any delimiter', () => {
  const names = fc.string({
    unit: fc.constantFrom(...',;|"\'=農농a'),
    minLength: 1,
  });
  fc.assert(
    fc.property(names, fc.constantFrom(',', ';', '\t'), (name, delimiter) => {
      const dealers = [{ ...DEALER, name, email: '', phone: '1588-0000' }];
      const text = Papa.unparse(dealers, { delimiter });
      expect(parseCatalog('dealers', text)).toEqual(dealers);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['37.9,139.05', '139.05,37.9', 'row 3, lat "139.05"'],
  ['37.9', '', 'row 3, lat "": must be in decimal degrees'],
  ['025-000-0101', '250000101', 'drops a leading 0'],
  ['025-000-0101', '*21*0250000101#', 'row 3, phone'],
  ['info@example.com', 'info', 'row 3, email "info"'],
  ['みのり農機', 'Minori, Ltd', 'row 3: has 8 cells'],
  ['みのり農機', '"Minori', 'row 3: Quoted field unterminated'],
  ['新潟県', `新潟県\n${ROW}`, 'row 4, id "7": repeats row 3'],
])('refuses %j replaced by %j', (value, replacement, expectedMessage) => {
  const text = `${HEADER}\n\n${ROW.replace(value, replacement)}`;
  expect(() => parseCatalog('dealers', text)).toThrow(expectedMessage);
});

test.each([
  ['lacks the columns: email, region', 'id,name,lat,lon,phone'],
  ['repeats the column lat', `${HEADER},latitude\n${ROW},1`],
  ['received 0', HEADER],
  ['received 20001', JSON.stringify(buildDealers(20_001))],
  ['array of objects', '{"dealers":[]}'],
])('refuses a file with the message "%s"', (expectedMessage, text) => {
  expect(() => parseCatalog('dealers', text)).toThrow(expectedMessage);
});

test('support items need an https URL and a language of the app', () => {
  const parseItem = row =>
    parseCatalog('support-items', `id,kind,title,language,url\n${row}`)[0];
  expect(
    parseItem('1,Manual,取扱説明書,ja-JP,https://example.com/a b.pdf'),
  ).toEqual({
    id: '1',
    kind: 'manual',
    title: '取扱説明書',
    language: 'ja',
    url: 'https://example.com/a%20b.pdf',
  });
  expect(() => parseItem('1,video,T,en,http://example.com')).toThrow(
    'https URL',
  );
  expect(() => parseItem('1,video,T,jp,https://example.com')).toThrow(
    'language "jp"',
  );
});

test('a Shift_JIS file is refused until its encoding is named', async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'catalog-'));
  const filePath = path.join(directory, 'dealers.csv');
  fs.writeFileSync(
    filePath,
    `${HEADER}\n1,\x94\x5f,1,1,0250000101,,R`,
    'latin1',
  );
  try {
    await expect(readCatalogFile('dealers', filePath)).rejects.toThrow(
      '--encoding shift_jis',
    );
    const [{ name }] = await readCatalogFile('dealers', filePath, 'shift_jis');
    expect(name).toBe('農');
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
});
