export const orders = {
  errors: {
    store_closed: 'This store is closed right now.',
    address_out_of_range: 'This store delivers within {{limit}} km. Choose a closer address.',
    below_minimum_order: 'The minimum order is {{minimum}}. Add {{shortfall}} more.',
    product_unavailable: 'Something in your cart has sold out.',
    price_changed: 'The price has changed. Please check the new total.',
    order_status_changed: 'This order has moved on, so that is no longer possible.',
    delivery_code_incorrect: 'That code is not right. Tries left: {{count}}.',
    delivery_code_locked: 'The code is locked. Ask the sender to make a new one.',
  },
};
