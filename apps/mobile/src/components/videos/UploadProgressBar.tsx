import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import type { OutboxEntry } from '@/services/offline/outboxSlice';
import { selectUploadProgress } from '@/services/videos/uploads/uploadProgressSlice';
import { type QueuedUpload, selectPauseReason } from '@/services/videos/uploads/uploadWrite';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/RootState';

function selectUploadPhase(
  state: RootState,
  { status, error, payload }: OutboxEntry<QueuedUpload>,
) {
  if (status !== 'sending') return selectPauseReason(state) ?? (error ? 'retrying' : 'queued');
  return selectUploadProgress(state, payload.id)?.uploadedBytes === null ? 'retrying' : 'uploading';
}

/** The only component that progress events re-render. */
export function UploadProgressBar({ entry }: { entry: OutboxEntry<QueuedUpload> }) {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const upload = entry.payload;
  const phase = useAppSelector((state) => selectUploadPhase(state, entry));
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
