export const dataImport = {};
