import type { SampleStore } from './sampleStore';

export const FLORISTS: SampleStore[] = [
  {
    fields: {
      id: 'store-romduol-flowers',
      name: 'Romduol Flowers',
      category: 'flowers',
      lat: 11.5541,
      lng: 104.9271,
      addressText: 'Street 282, BKK 1',
      minOrder: 10,
      deliveryRadiusKm: 12,
      ratingAvg: 4.9,
      ratingCount: 134,
    },
    cover: ['💐', 'flowers/peach-roses-and-poppies'],
    sections: {
      Bouquets: [
        ['Red roses ផ្កាកុលាប', '24 stems, wrapped', 28, '🌹', 'flowers/red-roses-round-bouquet'],
        ['Peach garden', 'Roses and poppies', 32, '💐', 'flowers/peach-roses-and-poppies'],
        ['Pink tulips', '15 stems', 35, '🌷', 'flowers/pink-and-white-tulips'],
      ],
      Gifts: [['Rose gift box', 'With a handwritten card', 39, '🎁', 'flowers/red-roses-gift-box']],
    },
  },
  {
    fields: {
      id: 'store-phka-chhouk',
      name: 'ហាងផ្កាឈូកស',
      category: 'flowers',
      lat: 11.5689,
      lng: 104.9219,
      addressText: 'ផ្លូវ ១៣០ ផ្សារថ្មី',
      minOrder: 5,
      deliveryRadiusKm: 10,
      ratingAvg: 4.7,
      ratingCount: 88,
    },
    cover: ['🪷', 'flowers/pink-peonies-in-vase'],
    sections: {
      ផ្កាបូជា: [
        ['ផ្កាឈូក', 'Ten folded lotus buds', 5, '🪷'],
        ['កម្រងផ្កាម្លិះ', 'Jasmine garland', 2.5, '🌼'],
      ],
      បាច់ផ្កា: [['បាច់ផ្កាកុលាប', 'A dozen red roses', 15, '🌹', 'flowers/red-roses-round-bouquet']],
    },
  },
  {
    fields: {
      id: 'store-orchid-corner',
      name: 'Orchid Corner',
      category: 'flowers',
      lat: 11.5373,
      lng: 104.9208,
      addressText: 'Street 456, Boeng Trabek',
      minOrder: 8,
      deliveryRadiusKm: 10,
      ratingAvg: 4.4,
      ratingCount: 41,
    },
    cover: ['🌸', 'flowers/potted-orchid'],
    sections: {
      Plants: [
        ['Potted orchid', 'ផ្កាអ័រគីដេ', 18, '🌸', 'flowers/potted-orchid'],
        ['Desk plant', 'In a ceramic pot', 8.5, '🪴'],
      ],
      Vases: [['Peonies in a vase', 'Seven stems', 42, '🌺', 'flowers/pink-peonies-in-vase']],
    },
  },
  {
    fields: {
      id: 'store-petal-studio',
      name: 'Petal Studio',
      category: 'flowers',
      lat: 11.5796,
      lng: 104.9042,
      addressText: 'Street 289, Toul Kork',
      minOrder: 20,
      deliveryRadiusKm: 15,
      ratingAvg: 4.8,
      ratingCount: 57,
      openingHours: { opensAt: 8 * 60, closesAt: 19 * 60 },
    },
    cover: ['🌷', 'flowers/pink-and-white-tulips'],
    sections: {
      Weddings: [['Bridal bouquet', 'ផ្កាកូនក្រមុំ', 55, '💐', 'flowers/white-bridal-bouquet']],
      'Every day': [
        ['Sunflowers', 'Five stems, wrapped', 14, '🌻'],
        ['Spring tulips', 'Pink and white', 30, '🌷', 'flowers/pink-and-white-tulips'],
      ],
    },
  },
];
