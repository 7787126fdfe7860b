export * from './operations';
export * from './pastedLocation';
