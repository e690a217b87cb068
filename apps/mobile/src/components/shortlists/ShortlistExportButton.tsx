import type { ShortlistItem } from '@lucarne/contracts';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { usePdfExport } from '@/components/documents/usePdfExport';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/i18n/useLanguage';
import { createShortlistDocument } from '@/services/shortlists/shortlistDocument';

export function ShortlistExportButton({ name, items }: { name: string; items: ShortlistItem[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exportPdf, isExporting } = usePdfExport();

  return (
    <IconButton
      icon={FileDown}
      label={t('cv.export')}
      disabled={isExporting || items.length === 0}
      onPress={() => exportPdf(() => createShortlistDocument(name, items, language))}
    />
  );
}
