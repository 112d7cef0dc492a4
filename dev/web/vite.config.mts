import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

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
      react({
        babel: { plugins: ['react-native-worklets/plugin'] },
      }),
    ],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      extensions: ['.jsx', '.tsx'],
      rolldownOptions: {
        ...reactNativeLibraryOptions,
        resolve: { extensions },
        transform: { define },
      },
    },
    worker: {
      format: 'es',
      rolldownOptions: { external: [/opsqlite-web-wasm-asset/] },
    },
    build: {
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: reactNativeLibraryOptions,
    },
  };
});
