export const adOperations = {};
