import type { SampleStore } from './sampleStore';

export const CAFES: SampleStore[] = [
  {
    fields: {
      id: 'store-mondulkiri-coffee',
      name: 'Mondulkiri Coffee House',
      category: 'food',
      lat: 11.5486,
      lng: 104.9256,
      addressText: 'Street 51, BKK 1',
      minOrder: 0,
      deliveryRadiusKm: 6,
      ratingAvg: 4.9,
      ratingCount: 428,
    },
    cover: ['☕', 'covers/cafe-sign'],
    sections: {
      Coffee: [
        ['Cappuccino', 'Double shot', 2.5, '☕', 'drinks/cappuccino'],
        ['Iced milk coffee', 'កាហ្វេទឹកដោះគោទឹកកក', 2, '🧋', 'drinks/iced-milk-coffee'],
      ],
      'Tea and smoothies': [
        ['Matcha latte', 'Hot or iced', 2.9, '🍵', 'drinks/matcha-latte'],
        ['Ginger lemon tea', 'With wild honey', 1.9, '🍋', 'drinks/ginger-lemon-tea'],
        ['Mango smoothie', 'ស្វាយក្រឡុក', 2.5, '🥭', 'drinks/mango-smoothie'],
      ],
      Breakfast: [
        ['Croissant and latte', 'Baked each morning', 3.75, '🥐', 'bakery/croissant-and-latte'],
      ],
    },
  },
  {
    fields: {
      id: 'store-wat-phnom-bakery',
      name: 'Wat Phnom Bakery',
      category: 'food',
      lat: 11.5752,
      lng: 104.9246,
      addressText: 'Street 96, Wat Phnom',
      minOrder: 3,
      deliveryRadiusKm: 7,
      ratingAvg: 4.6,
      ratingCount: 74,
      openingHours: { opensAt: 6 * 60, closesAt: 21 * 60 },
    },
    cover: ['🥐', 'covers/brunch-table'],
    sections: {
      Bread: [
        ['Sourdough loaf', 'Baked at dawn', 3.5, '🍞', 'bakery/rustic-bread-loaves'],
        ['Danish pastries', 'Box of four', 4.5, '🥐', 'bakery/danish-pastries'],
      ],
      Sweets: [
        ['Strawberry éclair', 'Vanilla cream', 2.25, '🍓', 'bakery/strawberry-eclairs'],
        ['Chocolate doughnut', 'នំកងសូកូឡា', 1.25, '🍩', 'bakery/chocolate-doughnut'],
      ],
    },
  },
  {
    fields: {
      id: 'store-tonle-sushi',
      name: 'Tonle Sushi Café',
      category: 'food',
      lat: 11.5468,
      lng: 104.9361,
      addressText: 'Koh Pich, Tonle Bassac',
      minOrder: 8,
      deliveryRadiusKm: 8,
      ratingAvg: 4.5,
      ratingCount: 63,
      isOpen: false,
    },
    cover: ['🍣', 'food-asian/salmon-sushi-rolls'],
    sections: {
      'Sushi and noodles': [
        ['Salmon rolls', 'Eight pieces', 6.5, '🍣', 'food-asian/salmon-sushi-rolls'],
        ['Yaki udon', 'Chicken, cabbage, bonito', 5.25, '🥡', 'food-asian/stir-fried-udon'],
      ],
      Drinks: [['Iced matcha', 'Lightly sweet', 2.75, '🍵', 'drinks/matcha-latte']],
    },
  },
];
