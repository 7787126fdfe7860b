export type StoreErrorReason = 'store_required' | 'section_limit_reached' | 'product_limit_reached';
