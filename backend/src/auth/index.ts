import { createProfile } from './createProfile';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';
import type { Feature } from '../core/feature';

export const authFeature: Feature = {
  operations: [requestSignInCode, verifySignInCode, createProfile],
};
