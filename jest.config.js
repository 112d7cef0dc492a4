// Dependencies published only as ES modules, which Jest must transform.
const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@op-engineering/op-sqlite',
  'but-unzip',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'jose',
  'parsedbf',
  'shpjs',
];

module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'contracts', 'backend', 'dev'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: {
    '\\.m?[jt]sx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          transform: { react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // Global lookups are slow in Jest's sandbox, and geometry code calls Math in its inner loops.
  sandboxInjectedGlobals: ['Math'],
};
