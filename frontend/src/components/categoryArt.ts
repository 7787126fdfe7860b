import type { Order, StoreCategory } from '@super-delivery/domain';

import type { IllustrationName, TintName } from '../theme';

export interface CategoryArt {
  name: IllustrationName;
  tint: TintName;
}

export function getStoreArt(category: StoreCategory): CategoryArt {
  return { name: category, tint: category };
}

export function getOrderArt(order: Pick<Order, 'type' | 'storeCategory' | 'vehicle'>): CategoryArt {
  if (order.type === 'ride') return { name: order.vehicle ?? 'moto', tint: 'ride' };
  if (order.type === 'express') return { name: 'parcel', tint: 'express' };
  return getStoreArt(order.storeCategory ?? 'food');
}
