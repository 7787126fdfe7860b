import type { Feature } from '../core/feature';

export const dispatchFeature: Feature = { operations: [] };
