import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { selectLanguage } from './languages';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

/** Returns the sorted placeholder names of each key, with plural forms merged. */
function listPlaceholders(tree, prefix = '', result = {}) {
  for (const [name, value] of Object.entries(tree)) {
    if (typeof value !== 'string') {
      listPlaceholders(value, `${prefix}${name}.`, result);
    } else if (!name.endsWith('_one')) {
      const key = prefix + name.replace(/_other$/, '');
      result[key] = value && [...new Set(value.match(/{{\w+/g))].sort();
    }
  }
  return result;
}

const sourceDirectory = path.join(__dirname, '..');
const source = readdirSync(sourceDirectory, { recursive: true })
  .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
  .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
  .join('\n');
const keys = Object.keys(listPlaceholders(en));

test.each([
  ['Japanese', ja],
  ['Korean', ko],
])('%s has the keys and placeholders of English', (_language, texts) => {
  expect(listPlaceholders(texts)).toEqual(listPlaceholders(en));
});

test('every key that the source translates exists', () => {
  const usedKeys = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(
    match => match[1],
  );
  expect(usedKeys.length).toBeGreaterThan(0);
  expect(usedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\${[^`]+)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\${[^}]+}/)
          .map(literal => literal.replace(/\W/g, '\\$&'))
          .join('\\w+')}$`,
      ),
  );
  const literals = new Set(source.match(/(?<=['"])\w+(\.\w+)+(?=['"])/g));
  const unusedKeys = keys.filter(
    key => !literals.has(key) && !templates.some(pattern => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['zh-Hans-CN', 'ko-KR'], 'ko'],
  [['vi-VN'], 'en'],
])('a device with languages %j starts in %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
