import type { UnsupportedReason, VideoCutter } from '@lucarne/cutter';
import { useEffect, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { loadCutter } from '@/services/videos/drafts/loadCutter';
import type { Moment } from '@/services/videos/drafts/videoDraftSlice';

const ESTIMATE_DELAY_MS = 150;

/** Both fields are absent while the file's index is read. */
export interface CutterState {
  cutter?: VideoCutter;
  unsupportedReason?: UnsupportedReason;
}

export function useCutter(uri: string, sizeBytes: number): CutterState {
  const { videoFiles } = useDevice();
  const [result, setResult] = useState<VideoCutter | UnsupportedReason>();

  useEffect(() => {
    const readBytes = (start: number, end: number) => videoFiles.readBytes(uri, start, end);
    loadCutter()
      .then(({ openVideoCutter }) => openVideoCutter({ sizeBytes, readBytes }))
      .then(setResult, () => setResult('damaged'));
  }, [sizeBytes, uri, videoFiles]);

  return typeof result === 'string' ? { unsupportedReason: result } : { cutter: result };
}

/** The size of the file that `cutter` would make of `moments`. It follows a drag with a delay. */
export function useCutSizeBytes(cutter: VideoCutter | undefined, moments: Moment[]): number {
  const [sizeBytes, setSizeBytes] = useState(0);

  useEffect(() => {
    // A file that cannot be estimated cannot be cut either, which the cut itself reports.
    const estimateSize = () =>
      void cutter?.estimateSizeBytes(moments).then(setSizeBytes, () => setSizeBytes(0));
    const timer = setTimeout(estimateSize, ESTIMATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cutter, moments]);

  return sizeBytes;
}
