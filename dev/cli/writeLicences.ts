// Writes the npm notices of the Licences screen: one for each direct dependency, and
// for each package in the source maps given as arguments (see `npm run bundle`).
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const OUTPUT_PATH = 'src/features/settings/notices/packageNotices.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
/** Most gluestack packages state no licence of their own; this is their repository's. */
const GLUESTACK_DEFAULTS = {
  license: 'MIT',
  homepage: 'https://github.com/gluestack/gluestack-ui',
};

function listBundledDirectories(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return (sources as string[]).flatMap(
    source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
}

/** Returns the licence and notice files of a package, with hard-wrapped lines joined. */
function readLicenceText(directory: string): string {
  return readdirSync(directory)
    .filter(fileName =>
      /^(licen[cs]e|notice)(-\w+)?(\.(md|txt))?$/i.test(fileName),
    )
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

const directories = new Set([
  ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
  ...process.argv.slice(2).flatMap(listBundledDirectories),
]);
const notices = new Map<string, { licence: string; text: string }>();
for (const directory of directories) {
  const manifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (!manifest.name.startsWith('@furrowline/')) {
    const { license: licence, homepage } = {
      ...(manifest.name.startsWith('@gluestack-') && GLUESTACK_DEFAULTS),
      ...manifest,
    };
    if (!licence) {
      throw new Error(`package.json of ${manifest.name} has no license`);
    }
    const reference = [licence, homepage].join('\n').trim();
    notices.set(manifest.name, {
      licence,
      text: readLicenceText(directory) || reference,
    });
  }
}

const entries = [...notices].sort(([a], [b]) => a.localeCompare(b, 'en'));
const texts = [...new Set(entries.map(([, { text }]) => text))];
const packages = entries.map(([name, { licence, text }]) => ({
  name,
  licence,
  textIndex: texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts })}\n`);
console.log(`Wrote ${packages.length} notices to ${OUTPUT_PATH}`);
