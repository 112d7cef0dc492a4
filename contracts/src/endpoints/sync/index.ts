export * from './attributes';
export * from './resources';
export * from './trackChunk';
export * from './versionVectors';
