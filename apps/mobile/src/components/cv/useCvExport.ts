import { useTranslation } from 'react-i18next';

import { usePdfExport } from '@/components/documents/usePdfExport';
import { getImageCacheKey } from '@/components/ui/CachedImage';
import { useDevice } from '@/device/DeviceContext';
import type { Cv } from '@/services/cv/cvContent';
import { createCvDocument } from '@/services/cv/cvDocument';

class PhotoLoadError extends Error {}

/** `exportCv` writes the PDF and opens the share sheet, or shows why it could not. */
export function useCvExport(fetchShareUrl?: () => Promise<string | null>) {
  const { t } = useTranslation();
  const { print } = useDevice();
  const { exportPdf, isExporting } = usePdfExport((error) =>
    error instanceof PhotoLoadError ? t('cv.photoError') : undefined,
  );

  function loadPhoto(uri: string): Promise<string> {
    return print
      .readImageDataUri({ uri, cacheKey: getImageCacheKey(uri) })
      .catch((cause: unknown) => {
        throw new PhotoLoadError('readImageDataUri failed', { cause });
      });
  }

  function exportCv(cv: Cv): Promise<void> {
    const { photoUrl } = cv.player;
    return exportPdf(async () => {
      const shareUrl = (await fetchShareUrl?.()) ?? null;
      return createCvDocument({ ...cv, shareUrl }, photoUrl && (await loadPhoto(photoUrl)));
    });
  }

  return { exportCv, isExporting };
}
