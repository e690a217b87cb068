import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('settings.privacy')}>
      <ListGroup>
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
