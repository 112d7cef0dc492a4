export * from './attributes';
export * from './chunkTransfer';
export * from './compositeAttributes';
export * from './mergeRecord';
export * from './messages';
export * from './resources';
export * from './trackChunk';
export * from './versionVectors';
