import { calculateReelDurationMs, type Segment } from '@lucarne/contracts';
import type { CutOptions, VideoCutter } from '@lucarne/cutter';

import type { DeviceAdapters } from '@/device/DeviceAdapters';

import type { Clip, VideoDraft, VideoSource } from './videoDraftSlice';

const COPY_CHUNK_BYTES = 1024 * 1024;

export interface ClipOptions extends Omit<CutOptions, 'writeBytes'> {
  /** Without it, the whole source is sent and the server alone cuts the moments. */
  cutter?: VideoCutter;
}

export function getSourceUri({ uploadFiles }: DeviceAdapters, source: VideoSource): string {
  return source.origin === 'document' ? source.location : uploadFiles.resolveUri(source.location);
}

/** The duration of the video that `clip` becomes. */
export function getPublishedDurationSec({ segments, durationSec }: Clip): number | null {
  return segments ? calculateReelDurationMs(segments) / 1000 : durationSec;
}

/** Stores the file that `write` fills, and leaves none when it fails. */
async function writeStoredFile<Result extends object>(
  { uploadFiles, videoFiles }: DeviceAdapters,
  write: (writeBytes: CutOptions['writeBytes']) => Promise<Result>,
): Promise<Result & { filePath: string }> {
  const writer = videoFiles.createTemporaryFile();
  const result = await write(writer.writeBytes).catch(async (error: unknown) => {
    videoFiles.deleteTemporaryFile(await writer.close());
    throw error;
  });
  return { ...result, filePath: await uploadFiles.storeFile(await writer.close()) };
}

/** A document is copied, because its owner can delete it while the upload waits. */
async function storeWholeSource(
  device: DeviceAdapters,
  { origin, location, ...measurements }: VideoSource,
  { onProgress, signal }: ClipOptions,
) {
  if (origin !== 'document') return { ...measurements, filePath: location };

  return writeStoredFile(device, async (writeBytes) => {
    for (let offset = 0; offset < measurements.sizeBytes; offset += COPY_CHUNK_BYTES) {
      if (signal?.aborted) throw new Error(`The copy was aborted at offset ${offset}`);
      const bytes = await device.videoFiles.readBytes(location, offset, offset + COPY_CHUNK_BYTES);
      await writeBytes(offset, bytes);
      onProgress?.(offset / measurements.sizeBytes);
      // Reads and writes are synchronous, so only a timer lets the screen update.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    return measurements;
  });
}

/** The frame that the server will choose too: the first marked one, or else one from the middle. */
async function storeThumbnail(
  device: DeviceAdapters,
  { source, moments }: VideoDraft,
): Promise<string | null> {
  const { startMs, endMs } = moments[0] ?? { startMs: 0, endMs: (source.durationSec ?? 0) * 1000 };
  const timeMs = moments.find(({ marker }) => marker)?.marker?.timeMs ?? (startMs + endMs) / 2;
  const thumbnail = await device.videoInspector.createThumbnail(
    getSourceUri(device, source),
    timeMs,
  );
  // A missing thumbnail must not keep the video from being sent.
  return thumbnail && device.uploadFiles.storeFile(thumbnail.uri).catch(() => null);
}

export async function createClip(
  device: DeviceAdapters,
  draft: VideoDraft,
  { cutter, ...options }: ClipOptions,
): Promise<Clip> {
  const segments: Segment[] | undefined =
    draft.moments.length > 0 ? draft.moments.map(({ id, ...segment }) => segment) : undefined;
  const file =
    cutter && segments
      ? await writeStoredFile(device, (writeBytes) =>
          cutter.cutSegments(segments, { ...options, writeBytes }),
        )
      : { ...(await storeWholeSource(device, draft.source, options)), segments };
  return { ...file, thumbnailPath: await storeThumbnail(device, draft) };
}
