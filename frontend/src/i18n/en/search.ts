export const search = {
  placeholders: {
    all: 'Search stores, dishes and products',
    food: 'Search restaurants and dishes',
    flowers: 'Search florists and bouquets',
    groceries: 'Search markets and groceries',
    shop: 'Search shops and products',
  },
  categoryHints: {
    food: 'Restaurants and cafés',
    flowers: 'Bouquets and gifts',
    groceries: 'Supermarkets and local shops',
    shop: 'Everyday products',
  },
  recent: 'Recent searches',
  browse: 'Browse',
  clear: 'Clear the search',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Nothing matches “{{query}}”. Try a shorter word, in Khmer or English.',
  inStore: 'Search {{store}}',
  inStoreTitle: 'What are you looking for?',
  inStoreMessage: 'Type at least {{limit}} letters of its name.',
};
