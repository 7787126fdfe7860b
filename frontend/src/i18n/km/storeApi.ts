import type { storeApi as english } from '../en/storeApi';
import type { Translation } from '../types';

export const storeApi: Translation<typeof english> = { errors: {} };
