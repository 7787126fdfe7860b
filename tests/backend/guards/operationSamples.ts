import type { operationContracts } from '@super-delivery/domain';

import { adminSamples } from './adminSamples';
import { adSamples, storeSamples } from './listingSamples';
import { orderSamples } from './orderSamples';
import { REQUEST_ID as requestId, type SampleTable } from './sample';
import { TEST_POSITION } from '../../../dev/testLogins';

/** One valid input for every operation. */
export const operationSamples: SampleTable<typeof operationContracts> = {
  ping: { access: 'public', buildInput: () => ({}) },
  requestSignInCode: {
    access: 'public',
    buildInput: () => ({ phone: '012 345 678', language: 'en' }),
  },
  verifySignInCode: { access: 'public', buildInput: ({ signIn }) => signIn },
  createProfile: {
    access: 'token',
    buildInput: () => ({ name: 'Maly Heng', role: 'customer', language: 'en' }),
  },
  deleteAccount: { access: 'any_account', buildInput: () => ({}) },
  uploadPhoto: {
    access: 'user',
    buildInput: ({ jpegBase64 }) => ({ requestId, base64: jpegBase64 }),
  },
  searchPlaces: {
    access: 'user',
    buildInput: () => ({ query: 'market', near: TEST_POSITION, language: 'en' }),
  },
  reverseGeocode: {
    access: 'user',
    buildInput: () => ({ position: TEST_POSITION, language: 'en' }),
  },
  ...storeSamples,
  ...orderSamples,
  ...adSamples,
  ...adminSamples,
};
