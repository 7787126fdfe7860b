import type { Feature } from '../core/feature';

export const placesFeature: Feature = { operations: [] };
