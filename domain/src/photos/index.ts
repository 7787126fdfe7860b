export * from './errors';
export * from './operations';
