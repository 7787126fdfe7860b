export const photoOperations = {};
