export * from './errors';
export * from './fields';
export * from './geo';
export * from './money';
export * from './phone';
export * from './settings';
export * from './text';
export * from './time';
