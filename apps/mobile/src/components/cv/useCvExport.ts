import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getImageCacheKey } from '@/components/ui/CachedImage';
import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import type { Cv } from '@/services/cv/cvContent';
import { createCvDocument } from '@/services/cv/cvDocument';
import { CV_MARGIN_PT } from '@/services/cv/cvStyles';

import interBold from '../../../assets/fonts/Inter-Bold.ttf';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';

class PhotoLoadError extends Error {}

/** `exportCv` writes the PDF and opens the share sheet, or shows why it could not. */
export function useCvExport() {
  const { t } = useTranslation();
  const { assets, print, share } = useDevice();
  const toast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  function loadPhoto(uri: string): Promise<string> {
    return print
      .readImageDataUri({ uri, cacheKey: getImageCacheKey(uri) })
      .catch((cause: unknown) => {
        throw new PhotoLoadError('readImageDataUri failed', { cause });
      });
  }

  async function createPdf(cv: Cv): Promise<string> {
    const { displayName, photoUrl } = cv.player;
    const [photoUri, regularUri, boldUri] = await Promise.all([
      photoUrl === null ? null : loadPhoto(photoUrl),
      assets.readFontDataUri(interRegular),
      assets.readFontDataUri(interBold),
    ]);
    const html = await createCvDocument(cv, { photoUri, regularUri, boldUri });
    return print.createPdf({ html, marginPt: CV_MARGIN_PT, fileName: `CV ${displayName}.pdf` });
  }

  async function exportCv(cv: Cv): Promise<void> {
    setIsExporting(true);
    try {
      const uri = await createPdf(cv);
      await share.shareFile({
        uri,
        mimeType: 'application/pdf',
        dialogTitle: t('cv.documentTitle'),
      });
    } catch (error) {
      toast.showError(t(error instanceof PhotoLoadError ? 'cv.photoError' : 'cv.exportError'));
    } finally {
      setIsExporting(false);
    }
  }

  return { exportCv, isExporting };
}
