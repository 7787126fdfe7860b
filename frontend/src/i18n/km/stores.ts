import type { stores as english } from '../en/stores';
import type { Translation } from '../types';

export const stores: Translation<typeof english> = {};
