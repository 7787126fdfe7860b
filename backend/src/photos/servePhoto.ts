import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';

import { getVariantReference } from './photoStorage';
import type { BackendContext } from '../core/context';

const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** Serves `GET /{photoId}` and `GET /{photoId}/thumbnail`. */
export async function servePhoto(
  context: BackendContext,
  request: Request,
  response: Response,
): Promise<void> {
  const [, photoId, variant = 'full'] =
    /\/([0-9a-f]{32})(?:\/(thumbnail))?$/.exec(request.path) ?? [];
  const snapshot = photoId ? await getVariantReference(context, photoId, variant).get() : undefined;
  if (!snapshot?.exists) {
    response.sendStatus(404);
    return;
  }
  // `private` keeps shared caches from serving a photo after its deletion.
  response.set('Cache-Control', `private, max-age=${MAX_AGE_SECONDS}, immutable`);
  response.type('jpeg').send(snapshot.get('bytes'));
}
