import { memo, useEffect, useMemo, useState } from 'react';

import { CachedImage } from '@/components/ui/CachedImage';
import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import type { Thumbnail } from '@/device/types/videoInspector';

/** Decodes one frame at a time, and skips those that have left the screen while they waited. */
function createFrameLoader({ videoFiles, videoInspector }: DeviceAdapters, videoUri: string) {
  const thumbnails = new Map<number, Thumbnail>();
  let queue = Promise.resolve();

  return {
    /** Returns the function that cancels the request. */
    requestFrame(timeMs: number, onLoad: (thumbnail: Thumbnail) => void): () => void {
      let isCancelled = false;
      queue = queue.then(async () => {
        if (isCancelled) return;
        const thumbnail =
          thumbnails.get(timeMs) ?? (await videoInspector.createThumbnail(videoUri, timeMs));
        if (thumbnail === null) return;
        thumbnails.set(timeMs, thumbnail);
        if (!isCancelled) onLoad(thumbnail);
      });
      return () => (isCancelled = true);
    },

    deleteFrames(): void {
      queue = queue.then(() => {
        thumbnails.forEach(({ uri }) => videoFiles.deleteTemporaryFile(uri));
        thumbnails.clear();
      });
    },
  };
}

export type FrameLoader = ReturnType<typeof createFrameLoader>;

export function useFrameLoader(videoUri: string): FrameLoader {
  const device = useDevice();
  const frameLoader = useMemo(() => createFrameLoader(device, videoUri), [device, videoUri]);
  useEffect(() => () => frameLoader.deleteFrames(), [frameLoader]);
  return frameLoader;
}

export function useFrame(frameLoader: FrameLoader, timeMs: number): Thumbnail | undefined {
  const [thumbnail, setThumbnail] = useState<Thumbnail>();
  useEffect(() => frameLoader.requestFrame(timeMs, setThumbnail), [frameLoader, timeMs]);
  return thumbnail;
}

/** Fills its parent once the frame is decoded. */
export const FrameImage = memo(function FrameImage(props: {
  frameLoader: FrameLoader;
  timeMs: number;
}) {
  const thumbnail = useFrame(props.frameLoader, props.timeMs);
  return thumbnail && <CachedImage uri={thumbnail.uri} cachePolicy="memory" />;
});
