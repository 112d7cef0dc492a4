import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
// Libraries ship their browser implementations as *.web.* files.
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
const reactNativeLibraryOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;
const checks = { bundlerTimings: false };

/** Runs one of the phone build's Babel plugins. Babel is slow, so it sees only the files that match `filter`. */
function createBabelPlugin(
  name: string,
  options: object,
  filter: { id: { include: RegExp; exclude: RegExp }; code: RegExp },
): Plugin {
  return {
    name,
    enforce: 'pre',
    transform: {
      filter,
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [[name, options]],
        });
        return { code: result!.code!, map: result!.map };
      },
    },
  };
}

const compilerPlugin = createBabelPlugin(
  'babel-plugin-react-compiler',
  {},
  {
    id: {
      include: /\/src\/(app|features|shared)\/.*\.tsx?$/,
      exclude: /node_modules/,
    },
    code: /\buse[A-Z]|\bReactElement\b/,
  },
);

const workletsPlugin = createBabelPlugin(
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true },
  {
    id: { include: /\.[jt]sx?$/, exclude: /\.cache/ },
    code: /['"]worklet['"]|from 'react-native-(reanimated|gesture-handler)'|\b(runOnUI|scheduleOnUI)/,
  },
);

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };
  return {
    root: import.meta.dirname,
    envDir: projectDirectory,
    envPrefix: ['VITE_', 'MAPBOX_ACCESS_TOKEN'],
    cacheDir: path.join(projectDirectory, '.cache/vite'),
    define,
    plugins: [
      compilerPlugin,
      workletsPlugin,
      react({ exclude: [/node_modules|\.cache/] }),
    ],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // The dependency scan runs before React Compiler adds this import.
      include: ['react/compiler-runtime'],
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      extensions: ['.jsx', '.tsx'],
      rolldownOptions: {
        ...reactNativeLibraryOptions,
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    worker: {
      format: 'es',
      rolldownOptions: { external: [/opsqlite-web-wasm-asset/], checks },
    },
    build: {
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: { ...reactNativeLibraryOptions, checks },
    },
  };
});
