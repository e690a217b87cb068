import type { geo as english } from '../en/geo';

export const geo: typeof english = {};
