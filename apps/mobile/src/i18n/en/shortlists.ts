export const shortlists = {};
