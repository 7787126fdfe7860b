import type { catalogue as english } from '../en/catalogue';
import type { Translation } from '../types';

export const catalogue: Translation<typeof english> = {};
