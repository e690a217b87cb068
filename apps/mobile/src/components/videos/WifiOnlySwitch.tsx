import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

export function WifiOnlySwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.preferences.isUploadWifiOnly);

  return (
    <SwitchRow
      label={t('videos.manager.wifiOnly')}
      description={t('videos.manager.wifiOnlyHint')}
      value={isEnabled}
      onChange={(isUploadWifiOnly) => dispatch(preferencesChanged({ isUploadWifiOnly }))}
    />
  );
}
