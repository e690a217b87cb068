import type { Application } from '@lucarne/contracts';
import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePdfExport } from '@/components/documents/usePdfExport';
import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/context/AccountContext';
import { useDevice } from '@/device/DeviceContext';
import { useLanguage } from '@/i18n/useLanguage';
import { createTrialPass } from '@/services/trialPass/trialPass';
import { createTrialPassDocument } from '@/services/trialPass/trialPassDocument';

import { TrialPassTicket } from './TrialPassTicket';

/** The player's pass with its actions. Renders nothing without a valid pass. */
export function TrialPassSection({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const showError = useShowError();
  const { exportPdf, isExporting } = usePdfExport();
  const pass = createTrialPass(application, useAccount().displayName, useLanguage());
  if (pass === null) return null;

  const link = { url: pass.url, message: t('trialPass.shareMessage', { code: pass.code }) };
  return (
    <View className="gap-3">
      <TrialPassTicket pass={pass} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('cv.export')}
          busy={isExporting}
          className="max-w-full grow"
          onPress={() => exportPdf(() => createTrialPassDocument(pass))}
        />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('trialPass.share')}
          className="max-w-full grow"
          onPress={() => share.shareLink(link).catch(showError)}
        />
      </View>
    </View>
  );
}
