// Builds the release bundle of each platform and compiles it with Hermes, which
// catches imports and syntax that only a browser accepts. It needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMES_DIRECTORIES: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};

const hermesDirectory =
  HERMES_DIRECTORIES[`${process.platform}-${process.arch}`];
const platforms =
  process.argv.length > 2 ? process.argv.slice(2) : ['android', 'ios'];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of platforms) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
  if (hermesDirectory) {
    execFileSync(
      `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`,
      ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
      { stdio: 'inherit' },
    );
    console.log(`Compiled ${bundlePath} with Hermes`);
  }
}
