export const storeApi = {
  errors: {
    store_required: 'Set up your store first.',
    section_limit_reached: 'A store can have up to {{limit}} sections. Delete one to add another.',
    product_limit_reached: 'A store can have up to {{limit}} products. Delete one to add another.',
  },
};
