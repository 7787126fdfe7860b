import type { ads as english } from '../en/ads';
import type { Translation } from '../types';

export const ads: Translation<typeof english> = { errors: {} };
