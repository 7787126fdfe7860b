import { acceptOffer } from './acceptOffer';
import { takeStaleDriversOffline } from './availability';
import { declineOffer } from './declineOffer';
import { getPickupEtas } from './getPickupEtas';
import { goOffline } from './goOffline';
import { goOnline } from './goOnline';
import { saveDriverProfile } from './saveDriverProfile';
import type { Feature } from '../core/feature';

export const dispatchFeature: Feature = {
  operations: [saveDriverProfile, goOnline, goOffline, acceptOffer, declineOffer, getPickupEtas],
  minuteJobs: [takeStaleDriversOffline],
};
