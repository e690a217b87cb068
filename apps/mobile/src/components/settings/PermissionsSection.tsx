import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '@/components/notifications/useAlertPermission';
import { ListCell, ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/hooks/usePermission';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/preferencesSlice';

/** On only when both the preference and the OS permission allow alerts. */
function NotificationsSwitch() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dispatch = useAppDispatch();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  const { permission, requestPermission } = useAlertPermission();
  const isBlocked = permission === 'blocked';

  async function setAlertsEnabled(isEnabled: boolean): Promise<void> {
    dispatch(preferencesChanged({ areNotificationsEnabled: isEnabled }));
    if (!isEnabled || permission === 'granted') return;
    if (isBlocked) return links.openSystemSettings();
    await requestPermission();
  }

  return (
    <SwitchRow
      label={t('navigation.notifications')}
      description={t(isBlocked ? 'settings.alerts.blocked' : 'settings.alerts.description')}
      value={areNotificationsEnabled && permission === 'granted'}
      onChange={setAlertsEnabled}
    />
  );
}

/** Only the system settings can revoke a permission, or grant a blocked one. */
function LocationRow() {
  const { t } = useTranslation();
  const { location, links } = useDevice();
  const { permission, requestPermission } = usePermission(location);
  const canPrompt = permission !== 'granted' && permission !== 'blocked';

  return (
    <ListRow
      title={t('settings.location.title')}
      description={t('settings.location.description')}
      value={permission && t(`settings.location.${permission === 'granted' ? 'on' : 'off'}`)}
      onPress={() => (canPrompt ? requestPermission() : links.openSystemSettings())}
    />
  );
}

export function PermissionsSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.permissions')}>
      <ListGroup>
        <ListCell>
          <NotificationsSwitch />
        </ListCell>
        <LocationRow />
      </ListGroup>
    </Section>
  );
}
