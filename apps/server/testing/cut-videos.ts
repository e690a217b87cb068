import type { Segment } from '@lucarne/contracts';
import { openVideoCutter, type VideoCutter } from '@lucarne/cutter';

export function openBuffer(file: Buffer) {
  return openVideoCutter({
    sizeBytes: file.length,
    readBytes: (startOffset, endOffset) => Promise.resolve(file.subarray(startOffset, endOffset)),
  });
}

export async function requireCutter(
  result: ReturnType<typeof openVideoCutter>,
): Promise<VideoCutter> {
  const cutter = await result;
  if (typeof cutter === 'string') throw new Error(`The file cannot be cut, with reason ${cutter}`);
  return cutter;
}

/** Cuts `source` with the code of the app. */
export async function cutVideo(source: Buffer, segments: Segment[]) {
  const cutter = await requireCutter(openBuffer(source));
  const writes: { offset: number; bytes: Uint8Array }[] = [];
  const result = await cutter.cutSegments(segments, {
    writeBytes: (offset, bytes) => Promise.resolve(void writes.push({ offset, bytes })),
  });
  const file = Buffer.alloc(result.sizeBytes);
  for (const { offset, bytes } of writes) file.set(bytes, offset);
  return { file, ...result };
}
