export type OrderErrorReason =
  | 'store_closed'
  | 'address_out_of_range'
  | 'below_minimum_order'
  | 'product_unavailable'
  | 'price_changed'
  | 'order_status_changed'
  | 'delivery_code_incorrect'
  | 'delivery_code_locked';
