import { CAFES } from './cafes';
import { FLORISTS } from './florists';
import { GROCERS } from './grocers';
import { RESTAURANTS } from './restaurants';
import { SHOPS } from './shops';

export type { SampleStore } from './sampleStore';

/** Invented stores at real Phnom Penh streets. Each delivers to TEST_POSITION. */
export const SAMPLE_STORES = [...RESTAURANTS, ...CAFES, ...FLORISTS, ...GROCERS, ...SHOPS];
