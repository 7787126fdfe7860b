import { create } from 'zustand';

import { BASEMAP_FILE_NAME, type Basemap } from './drawing';
import { readPreviewAddress } from '../previewAddress';

interface PreviewMapState {
  basemap: Basemap | null;
  isFailing: boolean;
}

export const usePreviewMapState = create<PreviewMapState>(() => ({
  basemap: null,
  isFailing: false,
}));

declare global {
  /** While `isFailing` is true, every preview map is blank and reports a load error. */
  var setMapFailing: (isFailing: boolean) => void;
}
globalThis.setMapFailing = (isFailing) => usePreviewMapState.setState({ isFailing });

async function loadBasemap(): Promise<void> {
  const { host, basePort } = readPreviewAddress();
  const response = await fetch(`http://${host}:${basePort}/${BASEMAP_FILE_NAME}`);
  usePreviewMapState.setState({ basemap: (await response.json()) as Basemap | null });
}

loadBasemap().catch((error: unknown) => console.warn(`${BASEMAP_FILE_NAME} did not load`, error));
