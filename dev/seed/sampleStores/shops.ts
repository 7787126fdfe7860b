import type { SampleStore } from './sampleStore';

export const SHOPS: SampleStore[] = [
  {
    fields: {
      id: 'store-monivong-gadgets',
      name: 'Monivong Gadgets',
      category: 'shop',
      lat: 11.5601,
      lng: 104.9196,
      addressText: 'Monivong Boulevard, Boeng Prolit',
      minOrder: 5,
      deliveryRadiusKm: 15,
      ratingAvg: 4.5,
      ratingCount: 267,
    },
    cover: ['🎧', 'shop/wireless-headphones'],
    sections: {
      Audio: [
        ['Wireless earbuds', 'កាសឥតខ្សែ', 24, '🎧', 'shop/wireless-earbuds'],
        ['Wireless headphones', '40-hour battery', 45, '🎧', 'shop/wireless-headphones'],
      ],
      Computer: [
        ['Mechanical keyboard', 'Khmer and English keys', 38, '⌨', 'shop/mechanical-keyboard'],
        ['Wireless mouse', 'Silent click', 9.5, '🖱', 'shop/wireless-mouse'],
        ['USB-C cable ខ្សែសាក', '1 metre, 60 W', 3.5, '🔌', 'shop/usb-cable'],
      ],
    },
  },
  {
    fields: {
      id: 'store-phteah-home',
      name: 'Phteah Home',
      category: 'shop',
      lat: 11.5447,
      lng: 104.9189,
      addressText: 'Mao Tse Toung Boulevard, BKK 3',
      minOrder: 10,
      deliveryRadiusKm: 12,
      ratingAvg: 4.7,
      ratingCount: 92,
    },
    cover: ['🏺', 'covers/homeware-ceramic-vases'],
    sections: {
      Kitchen: [
        ['Casserole pot ឆ្នាំង', 'Enamelled, 24 cm', 29, '🍲', 'shop/orange-casserole-pot'],
        ['Chopping boards ជ្រញ់', 'Set of two', 12, '🔪', 'shop/wooden-chopping-boards'],
        ['Water bottle', 'Steel, 750 ml', 8, '🥤', 'shop/green-water-bottle'],
      ],
      'Living room': [['Wall clock នាឡិកា', '30 cm, silent', 14, '🕰', 'shop/wall-clock']],
    },
  },
  {
    fields: {
      id: 'store-krama-boutique',
      name: 'Krama Boutique',
      category: 'shop',
      lat: 11.5589,
      lng: 104.9291,
      addressText: 'Street 240, Chaktomuk',
      minOrder: 0,
      deliveryRadiusKm: 10,
      ratingAvg: 4.8,
      ratingCount: 48,
      openingHours: { opensAt: 9 * 60, closesAt: 20 * 60 },
    },
    cover: ['🧣', 'covers/clothing-boutique-rail'],
    sections: {
      Clothing: [
        ['Cotton krama ក្រមា', 'Handwoven in Takeo', 6, '🧣'],
        ['Linen shirt', 'Blue, relaxed fit', 19, '👔', 'ads-clothes/blue-linen-shirt'],
      ],
      Accessories: [
        ['Leather backpack', 'Fits a 14-inch laptop', 48, '🎒', 'shop/leather-backpack'],
        ['Sunglasses វ៉ែនតា', 'UV400', 15, '🕶', 'shop/sunglasses'],
      ],
    },
  },
  {
    fields: {
      id: 'store-sros-beauty',
      name: 'ស្រស់ Beauty',
      category: 'shop',
      lat: 11.5493,
      lng: 104.9087,
      addressText: 'Street 199, Toul Svay Prey',
      minOrder: 5,
      deliveryRadiusKm: 10,
      ratingAvg: 4.2,
      ratingCount: 116,
    },
    cover: ['🧴', 'shop/face-serum'],
    sections: {
      'Skin care': [
        ['Face serum សេរ៉ូម', 'Vitamin C, 30 ml', 13.5, '✨', 'shop/face-serum'],
        ['Body lotion ឡេលាបខ្លួន', '400 ml', 6.5, '🧴', 'shop/lotion-pump-bottle'],
      ],
      Bath: [['Lemongrass soap សាប៊ូ', 'Handmade, 100 g', 2.5, '🧼']],
    },
  },
];
