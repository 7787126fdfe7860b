import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { encodePhoto } from './encodePhoto';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function createNoise(size: number) {
  return sharp(randomBytes(size * size * 3), { raw: { width: size, height: size, channels: 3 } });
}

async function readFullMetadata(upload: Buffer) {
  return sharp((await encodePhoto(upload)).full).metadata();
}

it('rotates a photo with EXIF orientation 6 upright and reduces it to 1280 px', async () => {
  const upload = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await readFullMetadata(upload)).toMatchObject({ width: 640, height: 1280 });
});

it('removes EXIF and GPS tags', async () => {
  const upload = await createImage(100, 100)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '11/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect((await readFullMetadata(upload)).exif).toBeUndefined();
});

it('converts a 600 px PNG to a JPEG without enlarging it', async () => {
  const upload = await createImage(600, 400).png().toBuffer();

  expect(await readFullMetadata(upload)).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
});

it('fits a noisy photo in one Firestore document', async () => {
  const { full } = await encodePhoto(await createNoise(1280).jpeg({ quality: 100 }).toBuffer());

  expect(full.length).toBeLessThan(1024 * 1024);
});

it('refuses a truncated JPEG', async () => {
  const jpeg = await createNoise(300).jpeg().toBuffer();

  await expect(encodePhoto(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
    errorReason: 'photo_invalid',
  });
});

it.each([
  ['an empty file', ''],
  ['text', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_description, content) => {
  await expect(encodePhoto(Buffer.from(content))).rejects.toMatchObject({
    errorReason: 'photo_invalid',
  });
});

it('refuses an image of more than 25 megapixels', async () => {
  const upload = await createImage(5001, 5000).jpeg().toBuffer();

  await expect(encodePhoto(upload)).rejects.toMatchObject({ errorReason: 'photo_too_many_pixels' });
});
