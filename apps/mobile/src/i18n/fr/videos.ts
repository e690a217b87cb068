import type { videos as english } from '../en/videos';

export const videos: typeof english = {};
