export * from './illustrations';
export * from './tokens';
export * from './typography';
