import type { Feature } from '../core/feature';

export const storesFeature: Feature = { operations: [] };
