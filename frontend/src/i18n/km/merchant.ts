import type { merchant as english } from '../en/merchant';
import type { Translation } from '../types';

export const merchant: Translation<typeof english> = {};
