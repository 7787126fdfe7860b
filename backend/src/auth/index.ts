import type { Feature } from '../core/feature';
import { createProfile } from './createProfile';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';

export const authFeature: Feature = {
  operations: [requestSignInCode, verifySignInCode, createProfile],
};
