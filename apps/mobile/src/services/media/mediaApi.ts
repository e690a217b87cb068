import type { UploadedImage } from '@lucarne/contracts';

import { api } from '@/services/http/api';

const IMAGE_UPLOAD_TIMEOUT_MS = 90_000;

export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes the result of `uploadFiles.createImageFormData`. */
    uploadImage: build.mutation<UploadedImage, FormData>({
      query: (body) => ({
        url: '/media',
        method: 'POST',
        body,
        timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useUploadImageMutation } = mediaApi;
