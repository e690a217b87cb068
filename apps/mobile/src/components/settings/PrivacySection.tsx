import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useOpenHostedPage } from './useOpenHostedPage';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPage = useOpenHostedPage();

  return (
    <Section title={t('settings.privacy')}>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t('settings.changePassword')}
          onPress={() => openPage('/auth/change-password')}
        />
        <ListRow
          icon={AtSign}
          title={t('settings.changeEmail')}
          onPress={() => openPage('/auth/change-email')}
        />
        <ListRow
          icon={Ban}
          title={t('safety.blockedUsers.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon={Download}
          title={t('settings.personalData')}
          description={t('settings.personalDataHint')}
          onPress={() => navigation.navigate('PersonalData')}
        />
      </ListGroup>
    </Section>
  );
}
