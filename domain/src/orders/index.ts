export * from './documents';
export * from './errors';
export * from './eta';
export * from './operations';
export * from './pricing';
export * from './transitions';
export * from './validation';
