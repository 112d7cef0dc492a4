import { zipSync } from 'fflate';
import {
  AGOPENGPS_FILES,
  buildCsv,
  buildSquare,
  getRefusal,
  importFiles,
} from '../../../../dev/testing/importFixtures';
import { MAX_IMPORT_SIZE_BYTES } from '../limits';

const CSV = buildCsv(buildSquare(0, 0, 10));
const EntryOffset = { flags: 8, compressionMethod: 10, crc32: 16, size: 24 };

function buildZip(contents) {
  const entries = Object.entries(contents).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

test('reads nested archives and Windows paths, and ignores system files', () => {
  const fieldFiles = Object.entries(AGOPENGPS_FILES).map(([name, text]) => [
    `Fields\\北の田\\${name}`,
    text,
  ]);
  const archive = buildZip({
    ...Object.fromEntries(fieldFiles),
    'lines/inner.zip': buildZip({ 'ridge.csv': CSV }),
    '__MACOSX/lines/._inner.zip': '\0',
    'lines/.DS_Store': '\0',
  });
  expect(importFiles({ 'farm.zip': archive })).toMatchObject({
    fields: [{ name: '北の田' }],
    paths: [{ name: 'North' }, { name: 'Bend' }, { name: 'ridge' }],
    skipped: [],
  });
});

test('lists a refused file as skipped when another is usable', () => {
  const contents = { 'a.jpg': '\0', 'invalid.csv': `${CSV}\nx,139` };
  expect(getRefusal({ 'a.zip': buildZip(contents) })).toMatchObject({
    fileName: 'invalid.csv',
    rowNumber: 6,
  });
  expect(
    importFiles({ 'a.zip': buildZip({ ...contents, 'valid.csv': CSV }) }),
  ).toMatchObject({
    paths: [{ name: 'valid' }],
    skipped: [
      { name: 'a.jpg' },
      { name: 'invalid.csv', reason: 'invalidFile' },
    ],
  });
});

test.each([
  ['size', MAX_IMPORT_SIZE_BYTES + 1, 'tooLarge'],
  ['size', 10, 'damagedFile'],
  ['crc32', 1, 'damagedFile'],
  ['flags', 1, 'encryptedZip'],
  ['compressionMethod', 9, 'unsupportedCompression'],
])('refuses an entry whose %s is %i', (attribute, value, code) => {
  const archive = buildZip({ 'ridge.csv': CSV });
  archive.writeUInt32LE(
    value,
    archive.indexOf('PK\x01\x02') + EntryOffset[attribute],
  );
  expect(getRefusal({ 'a.zip': archive })).toMatchObject({
    code,
    fileName: 'a.zip',
  });
});

test('asks for CSV in place of a workbook', () => {
  expect(
    getRefusal({ 'a.xlsx': buildZip({ 'xl/workbook.xml': '<workbook/>' }) }),
  ).toMatchObject({ code: 'spreadsheet' });
});
