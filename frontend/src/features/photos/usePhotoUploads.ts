import { MINUTE_MS } from '@super-delivery/domain';
import { Mutex } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { convertToJpeg } from './pickPhotos';
import { requireOnline } from '../../services/connectivity';
import { createRequestId } from '../../services/operations';
import { useServices } from '../../services/ServicesContext';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export interface PhotoUpload {
  requestId: string;
  localUri: string;
  stage: 'waiting' | 'resizing' | 'uploading' | 'failed';
  error?: unknown;
}

export interface UploadCallbacks {
  onUploaded: (photoUrl: string) => void;
  /** Reports whether any upload is unfinished or failed, so that a form can wait for it. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** Uploads picked photos one at a time, in the order picked, and keeps the failed ones for a retry. */
export function usePhotoUploads(callbacks: UploadCallbacks) {
  const { backend } = useServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [mutex] = useState(() => new Mutex());
  const removedIdsRef = useRef(new Set<string>());
  const callbacksRef = useRef(callbacks);
  const isBusy = uploads.length > 0;

  useEffect(() => {
    callbacksRef.current = callbacks;
  });
  useEffect(() => callbacksRef.current.onBusyChange?.(isBusy), [isBusy]);

  function removeUpload(requestId: string) {
    removedIdsRef.current.add(requestId);
    setUploads((current) => current.filter((upload) => upload.requestId !== requestId));
  }

  async function runUpload({ requestId, localUri }: PhotoUpload) {
    const setStage = (stage: PhotoUpload['stage'], error?: unknown) =>
      setUploads((current) =>
        current.map((upload) =>
          upload.requestId === requestId ? { ...upload, stage, error } : upload,
        ),
      );
    setStage('waiting');
    await mutex.acquire();
    try {
      setStage('resizing');
      const base64 = await convertToJpeg(localUri);
      requireOnline();
      setStage('uploading');
      const { photoUrl } = await backend.callOperation(
        'uploadPhoto',
        { requestId, base64 },
        { timeoutMs: UPLOAD_TIMEOUT_MS },
      );
      if (!removedIdsRef.current.has(requestId)) callbacksRef.current.onUploaded(photoUrl);
      removeUpload(requestId);
    } catch (error) {
      setStage('failed', error);
    } finally {
      mutex.release();
    }
  }

  function addUploads(localUris: string[]) {
    const added = localUris.map((localUri): PhotoUpload => ({
      requestId: createRequestId(),
      localUri,
      stage: 'waiting',
    }));
    setUploads((current) => [...current, ...added]);
    for (const upload of added) void runUpload(upload);
  }

  return {
    uploads,
    addUploads,
    removeUpload,
    retryUpload: (upload: PhotoUpload) => void runUpload(upload),
  };
}
