export const ads = { errors: {} };
