import type { Feature } from '../core/feature';
import { deleteUnreferencedPhotos } from './references';
import { uploadPhoto } from './uploadPhoto';

export const photosFeature: Feature = {
  operations: [uploadPhoto],
  dailyJobs: [deleteUnreferencedPhotos],
};
