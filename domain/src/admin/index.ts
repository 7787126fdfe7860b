export * from './approval';
export * from './documents';
export * from './errors';
export * from './operations';
