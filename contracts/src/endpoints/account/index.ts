export * from './auth';
export * from './catalogs';
export * from './errors';
