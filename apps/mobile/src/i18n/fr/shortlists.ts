import type { shortlists as english } from '../en/shortlists';

export const shortlists: typeof english = {};
