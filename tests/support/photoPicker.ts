import type { Page } from 'playwright-core';

import { findByTestId } from './browser';
import { encodeSeedPhoto, type SeedPhoto } from '../../dev/seed/photos';

/** Answers the photo library picker of the field on screen with `photos`. */
export async function pickLibraryPhotos(page: Page, photos: SeedPhoto[]): Promise<void> {
  const files = await Promise.all(
    photos.map(async (photo, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: (await encodeSeedPhoto(photo)).full,
    })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await findByTestId(page, 'photo-library').click();
  await (await fileChooser).setFiles(files);
}
