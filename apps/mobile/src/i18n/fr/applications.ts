import type { applications as english } from '../en/applications';

export const applications: typeof english = {};
