import { browseAds } from './browseAds';
import { getAdSeller } from './getAdSeller';
import { deleteExpiredListings } from './listings';
import { saveAd } from './saveAd';
import { setAdState } from './setAdState';
import type { Feature } from '../core/feature';

export const adsFeature: Feature = {
  operations: [browseAds, getAdSeller, saveAd, setAdState],
  dailyJobs: [deleteExpiredListings],
};
