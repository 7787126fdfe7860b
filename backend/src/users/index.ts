import type { Feature } from '../core/feature';

export const usersFeature: Feature = { operations: [] };
