import type { PersonalDataRequest } from '@lucarne/contracts';
import dayjs from 'dayjs';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { downloadApiFile } from '@/services/account/downloadApiFile';
import { api } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import { useAppDispatch } from '@/store/hooks';

/** Downloads a finished export and opens the share sheet, from which the user saves it. */
export function ExportDownloadButton({ request }: { request: PersonalDataRequest }) {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const { share } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isDownloading, setIsDownloading] = useState(false);

  function describeFailure(error: unknown): string {
    if (dayjs().isAfter(request.expiresAt)) return t('settings.export.expired');
    return isApiError(error) ? getErrorMessage(error) : t('settings.export.error');
  }

  async function downloadAndShare(): Promise<void> {
    setIsDownloading(true);
    try {
      const path = `/deletion-requests/${request.id}/archive`;
      const uri = await dispatch(downloadApiFile(path, t('settings.export.fileName')));
      if (uri === null) return;
      const dialogTitle = t('settings.export.title');
      await share.shareFile({ uri, mimeType: 'application/zip', dialogTitle });
    } catch (error) {
      toast.showError(describeFailure(error));
      dispatch(api.util.invalidateTags(['PersonalDataRequest']));
    } finally {
      setIsDownloading(false);
    }
  }

  return (
    <Button
      icon={Download}
      label={t('settings.export.download', { size: formatMegabytes(request.sizeBytes ?? 0) })}
      busy={isDownloading}
      onPress={downloadAndShare}
    />
  );
}
