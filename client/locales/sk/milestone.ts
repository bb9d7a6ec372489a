export const milestone = {};
