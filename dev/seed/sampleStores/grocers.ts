import type { SampleStore } from './sampleStore';

export const GROCERS: SampleStore[] = [
  {
    fields: {
      id: 'store-chaktomuk-market',
      name: 'Chaktomuk Supermarket',
      category: 'groceries',
      lat: 11.5556,
      lng: 104.9203,
      addressText: 'Sihanouk Boulevard, BKK 1',
      minOrder: 8,
      deliveryRadiusKm: 10,
      ratingAvg: 4.6,
      ratingCount: 512,
    },
    cover: ['🛒', 'covers/supermarket-produce-shelves'],
    sections: {
      Fruit: [
        ['Mango ស្វាយ', 'Keo Romeat, 1 kg', 1.75, '🥭', 'groceries/mango'],
        ['Bananas ចេក', 'One hand', 1, '🍌', 'groceries/bananas'],
        ['Green apples', '1 kg', 3.9, '🍏', 'groceries/green-apples'],
        ['Oranges ក្រូច', '1 kg', 2.5, '🍊', 'groceries/oranges'],
      ],
      Vegetables: [
        ['Tomatoes ប៉េងប៉ោះ', '500 g', 0.9, '🍅', 'groceries/tomatoes'],
        ['Sweet corn ពោត', 'Three cobs', 1.2, '🌽', 'groceries/sweet-corn'],
      ],
      'Meat, fish and dairy': [
        ['Beef steak សាច់គោ', '400 g', 6.8, '🥩', 'groceries/beef-steaks'],
        ['Salmon fillet', '250 g', 7.5, '🐟', 'groceries/salmon-fillets'],
        ['Eggs and milk', 'Ten eggs and 1 litre', 3.9, '🥚', 'groceries/eggs-and-milk'],
      ],
      Pantry: [
        ['Jasmine rice អង្ករផ្កាម្លិះ', '5 kg', 6.5, '🍚', 'groceries/white-rice'],
        ['Cooking oil ប្រេងឆា', '1 litre', 2.4, '🫒', 'groceries/cooking-oil'],
        ['Drinking water ទឹកសុទ្ធ', '6 × 1.5 litres', 2.25, '💧', 'groceries/bottled-water'],
      ],
    },
    soldOutNames: ['Salmon fillet'],
  },
  {
    fields: {
      id: 'store-kirirom-greens',
      name: 'Kirirom Greens',
      category: 'groceries',
      lat: 11.5421,
      lng: 104.9172,
      addressText: 'Street 432, Toul Tom Poung',
      minOrder: 5,
      deliveryRadiusKm: 7,
      ratingAvg: 4.8,
      ratingCount: 143,
    },
    cover: ['🥬', 'covers/vegetable-crates'],
    sections: {
      Vegetables: [
        ['Green beans សណ្ដែក', '500 g', 1.1, '🫛', 'groceries/green-beans'],
        ['Morning glory ត្រកួន', 'One bunch', 0.5, '🥬'],
        ['Red chillies ម្ទេស', '100 g', 0.6, '🌶', 'groceries/red-chillies'],
      ],
      Spices: [['Kampot pepper ម្រេចកំពត', 'Black, 100 g', 4.5, '🧂', 'groceries/black-peppercorns']],
    },
  },
  {
    fields: {
      id: 'store-phlae-chheu',
      name: 'ផ្លែឈើស្រស់ ម៉ាលី',
      category: 'groceries',
      lat: 11.5579,
      lng: 104.9107,
      addressText: 'ផ្លូវ ២៨៦ អូឡាំពិក',
      minOrder: 3,
      deliveryRadiusKm: 6,
      ratingAvg: 4.5,
      ratingCount: 79,
    },
    cover: ['🍍', 'covers/fruit-shop-front'],
    sections: {
      ផ្លែឈើ: [
        ['ម្នាស់', 'One pineapple, peeled', 1.25, '🍍', 'groceries/pineapple'],
        ['ឪឡឹក', 'One watermelon', 2, '🍉', 'groceries/watermelon'],
        ['ដូងខ្ចី', 'Two young coconuts', 1.75, '🥥', 'groceries/young-coconuts'],
        ['ស្វាយទុំ', 'Ripe mango, 1 kg', 1.5, '🥭', 'groceries/mango'],
      ],
    },
  },
  {
    fields: {
      id: 'store-night-owl-mart',
      name: 'Night Owl Mart',
      category: 'groceries',
      lat: 11.5672,
      lng: 104.9281,
      addressText: 'Street 172, Chey Chumneas',
      minOrder: 0,
      deliveryRadiusKm: 5,
      ratingAvg: 4.1,
      ratingCount: 205,
    },
    cover: ['🏪', 'groceries/bottled-water'],
    sections: {
      Drinks: [
        ['Drinking water', '1.5 litres', 0.5, '💧', 'groceries/bottled-water'],
        ['Fresh milk ទឹកដោះគោ', '1 litre', 2.3, '🥛', 'groceries/eggs-and-milk'],
      ],
      Snacks: [
        ['Instant noodles មីកញ្ចប់', 'Pack of five', 1.5, '🍜'],
        ['Butter cookies', '200 g', 1.8, '🍪'],
      ],
    },
  },
];
