import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { encodePhoto } from '@super-delivery/backend/src/photos/encodePhoto';
import {
  savePhoto,
  toPhotoUrl,
  type EncodedPhoto,
} from '@super-delivery/backend/src/photos/photoStorage';
import sharp from 'sharp';

import { readDataDirectory, ROOT_DIRECTORY } from '../cli/environment';
import type { LocalBackend } from '../localBackend';

const EMOJI_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@lobehub/fluent-emoji-3d/assets');
const CANVAS = { width: 720, height: 540 };
const EMOJI_SIZE = 250;

export interface SeedPhoto {
  emoji: string;
  tint: string;
  /** A file under `photos/` of DEV_DATA_DIRECTORY, used instead when that variable is set. */
  dataFile?: string;
}

function findEmojiFile(emoji: string): string {
  const name = Array.from(emoji, (character) => character.codePointAt(0)?.toString(16)).join('-');
  const emojiPath = [name, `${name}-fe0f`]
    .map((candidate) => path.join(EMOJI_DIRECTORY, `${candidate}.webp`))
    .find(existsSync);
  if (!emojiPath) throw new Error(`no illustration for emoji ${emoji} (${name})`);
  return emojiPath;
}

async function composeIllustration({ emoji, tint }: SeedPhoto): Promise<Buffer> {
  const { width, height } = CANVAS;
  const backdrop = `<svg width="${width}" height="${height}" fill="white">
    <rect width="100%" height="100%" fill="${tint}"/>
    <circle cx="50%" cy="50%" r="200" opacity="0.55"/>
    <circle cx="50%" cy="50%" r="310" opacity="0.25"/>
  </svg>`;
  const illustration = await sharp(findEmojiFile(emoji)).resize(EMOJI_SIZE).png().toBuffer();
  return sharp(Buffer.from(backdrop))
    .composite([{ input: illustration }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

export async function encodeSeedPhoto(photo: SeedPhoto): Promise<EncodedPhoto> {
  const dataDirectory = readDataDirectory();
  return encodePhoto(
    dataDirectory && photo.dataFile
      ? await readFile(path.join(dataDirectory, 'photos', photo.dataFile))
      : await composeIllustration(photo),
  );
}

/** Stores an unreferenced photo of `ownerId` and returns its `photoUrl`. */
export async function createSeedPhoto(
  backend: LocalBackend,
  ownerId: string,
  photo: SeedPhoto,
): Promise<string> {
  const photoId = randomBytes(16).toString('hex');
  await savePhoto(backend.context, ownerId, photoId, await encodeSeedPhoto(photo));
  return toPhotoUrl(photoId);
}
