export const adDocuments = {};
