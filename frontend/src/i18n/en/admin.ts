export const admin = { errors: {} };
