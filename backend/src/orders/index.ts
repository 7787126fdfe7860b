import type { Feature } from '../core/feature';

export const ordersFeature: Feature = { operations: [] };
