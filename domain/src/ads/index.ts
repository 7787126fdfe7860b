export * from './content';
export * from './documents';
export * from './errors';
export * from './filters';
export * from './operations';
export * from './threads';
export * from './visibility';
