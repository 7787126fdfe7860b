export const storeApi = { errors: {} };
