import type { addresses as english } from '../en/addresses';
import type { Translation } from '../types';

export const addresses: Translation<typeof english> = {};
