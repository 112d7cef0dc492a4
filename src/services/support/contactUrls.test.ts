import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['(025) 000-0101', 'tel:0250000101'],
  ['+81 (0)25 000 0101', 'tel:+81250000101'],
  ['*21*1588#', 'tel:211588'],
])('phone %s dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an address stays one recipient', () => {
  expect(buildEmailUrl('a?bcc=b&c@example.com')).toBe(
    'mailto:a%3Fbcc%3Db%26c@example.com',
  );
});
