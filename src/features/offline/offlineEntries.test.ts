import { buildField, buildRectangle } from '../../../dev/testing/records';
import {
  canDownload,
  createFieldRegion,
  listOfflineEntries,
} from './offlineEntries';

const field = buildField();
const pack = { ...createFieldRegion(field), progressRatio: 1, sizeBytes: 1 };

test.each([
  ['missing', 100, [], true],
  ['incomplete', 100, [{ ...pack, progressRatio: 0.5 }], true],
  ['complete', 150, [pack], false],
  ['outdated', 250, [pack], true],
  ['tooLarge', 5100, [], false],
])(
  'status is %s for a field %d m long',
  (expectedStatus, northM, packs, isDownloadable) => {
    const [entry] = listOfflineEntries(
      [{ ...field, boundary: buildRectangle(30, northM) }],
      packs,
    );
    expect(entry.status).toBe(expectedStatus);
    expect(canDownload(entry)).toBe(isDownloadable);
  },
);

test('the requested field is first, and the pack of a deleted field is last', () => {
  const fields = [buildField(), buildField()];
  const entries = listOfflineEntries(fields, [pack], fields[1].id);
  expect(entries.map(entry => entry.id)).toEqual([
    fields[1].id,
    fields[0].id,
    pack.id,
  ]);
  expect(canDownload(entries[2])).toBe(false);
});
