import type { applicants as english } from '../en/applicants';

export const applicants: typeof english = {};
