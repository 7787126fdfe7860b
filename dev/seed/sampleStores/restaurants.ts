import type { SampleStore } from './sampleStore';
import { TEST_LOGINS } from '../../testLogins';

export const RESTAURANTS: SampleStore[] = [
  {
    fields: {
      id: TEST_LOGINS.merchant.id,
      name: 'Riverside Noodle',
      category: 'food',
      lat: 11.5624,
      lng: 104.9337,
      addressText: 'Sisowath Quay',
      minOrder: 5,
      deliveryRadiusKm: 10,
      ratingAvg: 4.8,
      ratingCount: 212,
    },
    cover: ['🍜', 'food-asian/beef-pho'],
    sections: {
      Noodles: [
        [
          'Beef kuy teav',
          'Slow broth, herbs, lime',
          3.5,
          '🍜',
          'food-asian/kuy-teav-beef-noodle-soup',
        ],
        [
          'Turmeric noodles',
          'Pork, peanuts, greens',
          3.25,
          '🍝',
          'food-asian/turmeric-noodles-with-pork',
        ],
        ['Seafood soup', 'Prawns and fish cake', 4.25, '🍲', 'food-asian/seafood-noodle-soup'],
        ['Lort cha លតឆា', 'Short noodles, egg, chives', 3, '🥡', 'food-asian/stir-fried-udon'],
      ],
      Rice: [
        [
          'Bai sach chrouk បាយសាច់ជ្រូក',
          'Grilled pork',
          2.5,
          '🍛',
          'food-asian/grilled-pork-rice-with-egg',
        ],
        [
          'Prawn fried rice បាយឆាបង្គា',
          'Egg, spring onion',
          3.75,
          '🍤',
          'food-asian/prawn-fried-rice',
        ],
      ],
      Sides: [
        ['Spring rolls', 'Four pieces, sweet chilli', 2, '🥟', 'food-asian/fried-spring-rolls'],
        ['Chicken satay', 'Five skewers, pickles', 2.75, '🍢', 'food-asian/chicken-satay'],
      ],
      Drinks: [
        ['Iced milk coffee', 'Mondulkiri beans', 1.5, '🧋', 'drinks/iced-milk-coffee'],
        ['Iced lemon tea', 'Brewed every morning', 1.25, '🍹', 'drinks/iced-lemon-tea'],
        ['Fresh coconut', 'Served chilled', 1.5, '🥥', 'drinks/coconut-drink'],
      ],
    },
    soldOutNames: ['Fresh coconut'],
  },
  {
    fields: {
      id: 'store-bopha-kitchen',
      name: 'Bopha Kitchen',
      category: 'food',
      lat: 11.5412,
      lng: 104.9141,
      addressText: 'Street 450, Toul Tom Poung',
      minOrder: 5,
      deliveryRadiusKm: 8,
      ratingAvg: 4.7,
      ratingCount: 96,
    },
    cover: ['🍛', 'covers/khmer-shared-meal'],
    sections: {
      'Khmer classics': [
        ['Fish amok អាម៉ុកត្រី', 'Steamed coconut curry', 5.5, '🍛', 'food-asian/fish-amok-with-rice'],
        ['Kampot pepper crab', 'ក្ដាមឆាម្រេចខ្ចី', 9.5, '🦀', 'food-asian/kampot-pepper-crab'],
        ['Sour chicken soup', 'ស្ងោរជ្រក់សាច់មាន់', 4.5, '🍲', 'food-asian/khmer-chicken-soup'],
        ['Khmer red curry', 'Chicken, sweet potato', 4.75, '🥘', 'food-asian/korma-curry'],
      ],
      Rice: [['Chicken fried rice', 'បាយឆាសាច់មាន់', 3.25, '🍚', 'food-asian/chicken-fried-rice']],
      Desserts: [['Mango sticky rice', 'បាយដំណើបស្វាយ', 2.5, '🥭', 'food-asian/mango-sticky-rice']],
    },
  },
  {
    fields: {
      id: 'store-cafe-pho',
      name: 'Café Phở 63',
      category: 'food',
      lat: 11.5566,
      lng: 104.9226,
      addressText: 'Street 63, Boeng Raing',
      minOrder: 3,
      deliveryRadiusKm: 6,
      ratingAvg: 4.4,
      ratingCount: 158,
    },
    cover: ['🥖', 'food-asian/banh-mi-with-iced-coffee'],
    sections: {
      Bowls: [
        ['Phở bò', 'Rare beef, basil, bean sprouts', 3.75, '🍜', 'food-asian/beef-pho'],
        ['Bún bò', 'Lemongrass beef, rice noodles', 3.5, '🥗', 'food-asian/beef-rice-noodle-bowl'],
      ],
      Baguettes: [
        ['Num pang pâté នំបុ័ងប៉ាតេ', 'Pickled papaya', 1.75, '🥖', 'food-asian/banh-mi-cold-cuts'],
      ],
      Drinks: [
        ['Iced black coffee', 'កាហ្វេខ្មៅទឹកកក', 1.25, '🥤', 'drinks/iced-black-coffee'],
        ['Avocado smoothie', 'With condensed milk', 2, '🥑', 'drinks/avocado-smoothie'],
      ],
    },
  },
  {
    fields: {
      id: 'store-moan-ang',
      name: 'មាន់អាំងអូរឫស្សី',
      category: 'food',
      lat: 11.5637,
      lng: 104.9148,
      addressText: 'ផ្លូវ ១៨២ អូរឫស្សី',
      minOrder: 4,
      deliveryRadiusKm: 7,
      ratingAvg: 4.6,
      ratingCount: 341,
    },
    cover: ['🍗', 'food-asian/grilled-whole-chicken'],
    sections: {
      ម្ហូបអាំង: [
        ['មាន់អាំងមួយក្បាល', 'Whole grilled chicken', 8, '🍗', 'food-asian/grilled-whole-chicken'],
        ['ត្រីអាំង', 'Grilled fish, green mango', 6, '🐟', 'food-asian/grilled-fish-on-banana-leaf'],
        ['សាច់មាន់ចង្កាក់', 'Chicken skewers', 2.5, '🍢', 'food-asian/chicken-satay'],
      ],
      បាយ: [
        ['បាយមាន់', 'Chicken and rice', 2.5, '🍛', 'food-asian/glazed-chicken-rice-bowl'],
        ['បាយដំណើបមាន់', 'Sticky rice', 2.25, '🍚', 'food-asian/chicken-sticky-rice-on-banana-leaf'],
      ],
    },
  },
  {
    fields: {
      id: 'store-bassac-burger',
      name: 'Bassac Burger',
      category: 'food',
      lat: 11.5503,
      lng: 104.9312,
      addressText: 'Street 308, Tonle Bassac',
      minOrder: 6,
      deliveryRadiusKm: 8,
      ratingAvg: 4.3,
      ratingCount: 187,
    },
    cover: ['🍔', 'food-western/classic-beef-burger'],
    sections: {
      Burgers: [
        [
          'Classic beef burger',
          'Lettuce, tomato, pickles',
          4.75,
          '🍔',
          'food-western/classic-beef-burger',
        ],
        ['Cheeseburger', 'Cheddar, Kampot pepper mayo', 5.5, '🍔', 'food-western/cheeseburger'],
      ],
      Sides: [
        ['Fried chicken', 'Three drumsticks', 3.9, '🍗', 'food-western/fried-chicken-drumsticks'],
        ['Herb fries', 'ដំឡូងបារាំងបំពង', 1.9, '🍟', 'food-western/herb-fries'],
        ['Garden salad', 'Lime dressing', 3.25, '🥗', 'food-western/salad-bowl'],
      ],
    },
  },
  {
    fields: {
      id: 'store-mekong-pizza',
      name: 'Mekong Pizza',
      category: 'food',
      lat: 11.5745,
      lng: 104.8985,
      addressText: 'Street 315, Toul Kork',
      minOrder: 7,
      deliveryRadiusKm: 9,
    },
    cover: ['🍕', 'food-western/margherita-pizza'],
    sections: {
      Pizza: [
        ['Margherita', 'Tomato, mozzarella, basil', 6.5, '🍕', 'food-western/margherita-pizza'],
        ['Kep seafood pizza', 'Squid, prawns, green pepper', 9, '🦐', 'food-western/seafood-pizza'],
      ],
      Desserts: [['Tiramisu', 'Made with Mondulkiri coffee', 3.5, '🍰', 'bakery/tiramisu']],
    },
  },
];
