import type { search as english } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof english> = {
  placeholders: {
    all: 'ស្វែងរកហាង ម្ហូប និងទំនិញ',
    food: 'ស្វែងរកភោជនីយដ្ឋាន និងម្ហូប',
    flowers: 'ស្វែងរកហាងផ្កា និងបាច់ផ្កា',
    groceries: 'ស្វែងរកផ្សារ និងគ្រឿងទេស',
    shop: 'ស្វែងរកហាង និងទំនិញ',
  },
  categoryHints: {
    food: 'ភោជនីយដ្ឋាន និងហាងកាហ្វេ',
    flowers: 'បាច់ផ្កា និងកាដូ',
    groceries: 'ផ្សារទំនើប និងហាងក្បែរផ្ទះ',
    shop: 'ទំនិញប្រើប្រាស់ប្រចាំថ្ងៃ',
  },
  recent: 'ការស្វែងរកថ្មីៗ',
  browse: 'មើលតាមប្រភេទ',
  clear: 'សម្អាតការស្វែងរក',
  noResultsTitle: 'រកមិនឃើញទេ',
  noResultsMessage: 'គ្មានលទ្ធផលសម្រាប់ «{{query}}» ទេ។ សាកពាក្យខ្លីជាងនេះ ជាខ្មែរ ឬអង់គ្លេស។',
  everywhere: 'ហាង ម្ហូប ឬទំនិញ',
  inCategory: 'ស្វែងរក{{category}}',
  inStore: 'ស្វែងរកក្នុងហាងនេះ',
  inStoreTitle: 'តើអ្នកកំពុងរកអ្វី?',
  inStoreMessage: 'សូមវាយឈ្មោះយ៉ាងតិច {{limit}} តួអក្សរ។',
};
