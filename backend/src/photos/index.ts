import { deleteUnreferencedPhotos } from './references';
import { uploadPhoto } from './uploadPhoto';
import type { Feature } from '../core/feature';

export const photosFeature: Feature = {
  operations: [uploadPhoto],
  dailyJobs: [deleteUnreferencedPhotos],
};
