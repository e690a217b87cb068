export const cv = {};
