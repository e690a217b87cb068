import type { cv as english } from '../en/cv';

export const cv: typeof english = {};
