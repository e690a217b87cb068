import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import { PAGE_MARGIN_PT } from '@/services/documents/documentStyles';
import { type PdfDocument, renderDocument } from '@/services/documents/pdfDocument';

import interBold from '../../../assets/fonts/Inter-Bold.ttf';
import interRegular from '../../../assets/fonts/Inter-Regular.ttf';

/**
 * `exportPdf` writes a document and opens the share sheet, or shows why it could not.
 * `describeError` returns the message for an error that the caller's `createDocument` throws.
 */
export function usePdfExport(describeError?: (error: unknown) => string | undefined) {
  const { t } = useTranslation();
  const { assets, print, share } = useDevice();
  const toast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf(createDocument: () => PdfDocument | Promise<PdfDocument>) {
    setIsExporting(true);
    try {
      const [document, regularUri, boldUri] = await Promise.all([
        createDocument(),
        assets.readFontDataUri(interRegular),
        assets.readFontDataUri(interBold),
      ]);
      const uri = await print.createPdf({
        html: renderDocument(document, { regularUri, boldUri }),
        marginPt: PAGE_MARGIN_PT,
        fileName: `${document.title}.pdf`,
      });
      await share.shareFile({ uri, mimeType: 'application/pdf', dialogTitle: document.title });
    } catch (error) {
      toast.showError(describeError?.(error) ?? t('cv.exportError'));
    } finally {
      setIsExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
