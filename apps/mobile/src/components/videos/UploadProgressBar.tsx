import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { selectUploadProgress } from '@/services/videos/uploads/uploadProgressSlice';
import type { QueuedUpload } from '@/services/videos/uploads/uploadQueueSlice';
import { selectActiveUpload, selectPauseReason } from '@/services/videos/uploads/uploadSelectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/RootState';

function selectUploadPhase(state: RootState, videoId: string) {
  if (selectActiveUpload(state)?.id !== videoId) return selectPauseReason(state) ?? 'queued';
  return selectUploadProgress(state, videoId)?.uploadedBytes === null ? 'retrying' : 'uploading';
}

/** The only component that progress events re-render. */
export function UploadProgressBar({ upload }: { upload: QueuedUpload }) {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const phase = useAppSelector((state) => selectUploadPhase(state, upload.id));
  const uploadedBytes = useAppSelector(
    (state) => selectUploadProgress(state, upload.id)?.uploadedBytes ?? upload.offset,
  );

  return (
    <ProgressBar
      label={t(`videos.status.${phase}`)}
      progress={uploadedBytes / upload.sizeBytes}
      valueText={`${formatMegabytes(uploadedBytes)} / ${formatMegabytes(upload.sizeBytes)}`}
    />
  );
}
