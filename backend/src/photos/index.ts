import type { Feature } from '../core/feature';

export const photosFeature: Feature = { operations: [] };
