import {
  MAX_PHOTO_MEGAPIXELS,
  OperationError,
  PHOTO_LONG_EDGE_PIXELS,
} from '@super-delivery/domain';
import type { Sharp } from 'sharp';

import type { EncodedPhoto } from './photoStorage';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_LONG_EDGE_PIXELS = 520;
const THUMBNAIL_QUALITY = 62;
/** Tried in sequence: a noisy photo can exceed a document's 1 MiB at the first. */
const FULL_QUALITIES = [80, 60, 40, 20];
const MAX_VARIANT_BYTES = 900_000;

// sharp drops EXIF, including GPS tags, unless it is asked to keep it.
function encodeJpeg(image: Sharp, longEdgePixels: number, quality: number): Promise<Buffer> {
  return image
    .clone()
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

async function encodeFullVariant(image: Sharp): Promise<Buffer> {
  for (const quality of FULL_QUALITIES) {
    const jpeg = await encodeJpeg(image, PHOTO_LONG_EDGE_PIXELS, quality);
    if (jpeg.length <= MAX_VARIANT_BYTES) return jpeg;
  }
  throw new OperationError(
    'photo_invalid',
    `JPEG exceeds ${MAX_VARIANT_BYTES} bytes at every quality`,
  );
}

/** Validates an upload and re-encodes it as upright JPEGs without metadata. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  // Loaded on first use, so that instances that serve only orders never pay for it.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format is ${format}`);
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
      throw new OperationError('photo_too_many_pixels', `image is ${width} x ${height} pixels`, {
        limit: MAX_PHOTO_MEGAPIXELS,
      });
    }
    const [full, thumbnail] = await Promise.all([
      encodeFullVariant(image),
      encodeJpeg(image, THUMBNAIL_LONG_EDGE_PIXELS, THUMBNAIL_QUALITY),
    ]);
    return { full, thumbnail };
  } catch (error) {
    if (error instanceof OperationError) throw error;
    throw new OperationError('photo_invalid', `upload is not a complete image: ${String(error)}`);
  }
}
