export * from './bands';
export * from './clipping';
export * from './intervals';
export * from './point';
export * from './polygon';
export * from './polyline';
export * from './segment';
