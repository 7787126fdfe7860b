export const merchant = {};
