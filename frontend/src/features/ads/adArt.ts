import type { AdCategory } from '@super-delivery/domain';

import type { CategoryArt } from '../../components';

export const AD_ART: Record<AdCategory, CategoryArt> = {
  items: { name: 'phone', tint: 'shop' },
  cars: { name: 'car', tint: 'food' },
  property: { name: 'house', tint: 'groceries' },
  clothes: { name: 'shirt', tint: 'flowers' },
  furniture: { name: 'sofa', tint: 'express' },
  appliances: { name: 'plug', tint: 'ride' },
  jobs: { name: 'briefcase', tint: 'express' },
  services: { name: 'tools', tint: 'ads' },
};
