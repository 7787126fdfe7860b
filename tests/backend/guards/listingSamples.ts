import { getThreadId, type adOperations, type storeOperations } from '@super-delivery/domain';

import type { GuardData } from './guardData';
import { REQUEST_ID as requestId, type SampleTable } from './sample';
import { TEST_POSITION } from '../../../dev/testLogins';

const STORE_OWNER = {
  access: 'merchant',
  getOwnerId: ({ shop }: GuardData) => shop.store.id,
} as const;

export const storeSamples: SampleTable<typeof storeOperations> = {
  listStores: {
    access: 'user',
    buildInput: () => ({ near: TEST_POSITION, category: 'food', filter: 'all', cursor: null }),
  },
  searchCatalogue: {
    access: 'user',
    buildInput: () => ({ query: 'kuy', near: TEST_POSITION, category: 'food', cursor: null }),
  },
  searchStoreProducts: {
    access: 'user',
    buildInput: ({ shop }) => ({ storeId: shop.store.id, query: 'kuy', cursor: null }),
  },
  listFavouriteStores: { access: 'user', buildInput: () => ({}) },
  getProducts: {
    access: 'user',
    buildInput: ({ shop }) => ({ storeId: shop.store.id, productIds: [shop.noodles.id] }),
  },
  saveStore: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({
      ...TEST_POSITION,
      name: 'Bopha Kitchen',
      category: 'food',
      photoUrl: shop.storePhotoUrl,
      addressText: 'Street 57',
      phone: '023 222 333',
      minOrder: 2,
      deliveryRadiusKm: 5,
      openingHours: { opensAt: 420, closesAt: 1260 },
    }),
  },
  saveSection: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({ requestId, sectionId: shop.noodles.sectionId, name: 'Soups' }),
  },
  moveSection: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({ sectionId: shop.noodles.sectionId, direction: 'down' }),
  },
  deleteSection: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({ sectionId: shop.noodles.sectionId }),
  },
  saveProduct: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({
      requestId,
      productId: shop.noodles.id,
      sectionId: shop.noodles.sectionId,
      name: 'Pork kuy teav',
      description: 'With herbs',
      priceUsd: 3.75,
      photoUrl: null,
      available: true,
    }),
  },
  moveProduct: {
    ...STORE_OWNER,
    buildInput: ({ shop }) => ({ productId: shop.noodles.id, direction: 'down' }),
  },
  deleteProduct: { ...STORE_OWNER, buildInput: ({ shop }) => ({ productId: shop.noodles.id }) },
};

const AD_OWNER = { access: 'customer', getOwnerId: ({ ad }: GuardData) => ad.ownerId } as const;

export const adSamples: SampleTable<typeof adOperations> = {
  browseAds: {
    access: 'customer',
    buildInput: () => ({
      category: 'items',
      query: 'bicycle',
      area: { center: TEST_POSITION, radiusKm: 5 },
      priceRange: { currency: 'USD', min: 10, max: 500 },
      cursor: null,
    }),
  },
  getAdSeller: { access: 'customer', buildInput: ({ ad: { adId } }) => ({ adId }) },
  saveAd: {
    ...AD_OWNER,
    buildInput: ({ ad: { adId } }) => ({
      requestId,
      adId,
      category: 'items',
      title: 'Road bicycle',
      description: 'New tyres',
      price: 110,
      currency: 'USD',
      photos: [],
      area: { ...TEST_POSITION, areaText: 'BKK 1' },
    }),
  },
  setAdState: { ...AD_OWNER, buildInput: ({ ad: { adId } }) => ({ adId, state: 'sold' }) },
  sendMessage: {
    ...AD_OWNER,
    buildInput: ({ ad: { adId, buyerId, ownerId } }) => ({
      requestId,
      adId,
      buyerId,
      sellerId: ownerId,
      text: 'Yes, it is',
    }),
  },
  blockUser: {
    ...AD_OWNER,
    buildInput: ({ ad }) => ({ threadId: getThreadId(ad.adId, ad.buyerId) }),
  },
  unblockUser: { access: 'user', buildInput: ({ ad }) => ({ blockedUserId: ad.buyerId }) },
};
