import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../../../package.json';
import { listNotices } from './listNotices';
import nativeLibraries from './nativeLibraries.json';

const POD_PATTERN = /^\s*\w+\.dependency\s+['"]([^'"]+)/gm;
const GRADLE_PATTERN =
  /^\s*(?:api|implementation)[\s(]+['"]([\w.-]+:[\w.-]+)/gm;

const EXEMPT_PREFIXES = [
  // Parts of npm packages, which have their own notices.
  'React',
  'RCTRequired',
  'RCTTypeSafety',
  'RNWorklets',
  'react-native-',
  'com.facebook.react:',
  'io.github.react-native-async-storage:',
  // Linked only under build options that the app does not set.
  'OpenSSL-Universal',
  'com.google.firebase:firebase-iid',
];

function findMatches(filePath, pattern) {
  const text = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function listPackageArtifacts(packageName) {
  const directory = `node_modules/${packageName}`;
  return [
    ...readdirSync(directory)
      .filter(fileName => fileName.endsWith('.podspec'))
      .flatMap(fileName =>
        findMatches(`${directory}/${fileName}`, POD_PATTERN),
      ),
    ...findMatches(`${directory}/android/build.gradle`, GRADLE_PATTERN),
    ...findMatches(`${directory}/android/build.gradle.kts`, GRADLE_PATTERN),
  ];
}

/** React Native declares its pods in a script, and its Maven artifacts in a version catalog. */
function listReactNativeArtifacts() {
  const directory = 'node_modules/react-native';
  return [
    ...findMatches(
      `${directory}/scripts/cocoapods/rndependencies.rb`,
      POD_PATTERN,
    ),
    ...findMatches(
      `${directory}/ReactAndroid/build.gradle.kts`,
      /^\s*(?:api|implementation)\(libs\.([\w.]+)\)/gm,
    ).flatMap(alias =>
      findMatches(
        `${directory}/gradle/libs.versions.toml`,
        new RegExp(
          `^${alias.replaceAll('.', '-')} = \\{ module = "([^"]+)`,
          'gm',
        ),
      ),
    ),
  ];
}

test('every pod and Maven artifact that a dependency declares has a notice', () => {
  const artifacts = [
    ...Object.keys(dependencies).flatMap(listPackageArtifacts),
    ...listReactNativeArtifacts(),
  ];
  expect(artifacts).toEqual(
    expect.arrayContaining([
      'MapboxMaps',
      'net.openid:appauth',
      'SocketRocket',
      'com.squareup.okio:okio',
    ]),
  );
  const prefixes = [
    ...EXEMPT_PREFIXES,
    ...nativeLibraries.flatMap(library => library.artifacts),
  ];
  expect(
    artifacts.filter(
      artifact => !prefixes.some(prefix => artifact.startsWith(prefix)),
    ),
  ).toEqual([]);
});

test('every direct dependency has a notice, and no name is listed twice', () => {
  const names = listNotices().map(notice => notice.id);
  expect(
    Object.keys(dependencies).filter(name => !names.includes(name)),
  ).toEqual(['@furrowline/contracts']);
  expect(new Set(names).size).toBe(names.length);
});

test('the notice of each native library under an SPDX licence holds its text', () => {
  const incompleteNotices = listNotices()
    .slice(0, nativeLibraries.length)
    .filter(
      ({ licence, text }) => !licence.includes(' ') && !text.includes('AS IS'),
    );
  expect(incompleteNotices).toEqual([]);
});
