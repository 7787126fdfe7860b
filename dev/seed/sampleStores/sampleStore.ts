import type { Store } from '@super-delivery/domain';

/** `dataFile` names a photo of DEV_DATA_DIRECTORY, without its `.jpg` extension. */
export type SampleProduct = [
  name: string,
  description: string,
  priceUsd: number,
  emoji: string,
  dataFile?: string,
];

export interface SampleStore {
  fields: Partial<Store> &
    Pick<Store, 'id' | 'name' | 'category' | 'lat' | 'lng' | 'deliveryRadiusKm'>;
  cover: [emoji: string, dataFile: string];
  /** Products by section name, in display order. */
  sections: Record<string, SampleProduct[]>;
  soldOutNames?: string[];
}
