import { z } from 'zod';

export const MAX_IMAGE_SIZE_BYTES = 20_000_000;

export const imageSchema = z.object({ id: z.string(), url: z.string() });
export type UploadedImage = z.infer<typeof imageSchema>;
