import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useOpenHostedPage } from './useOpenHostedPage';

const LEGAL_PAGES = [
  { name: 'childSafety', path: '/child-safety', icon: ShieldCheck },
  { name: 'privacy', path: '/privacy', icon: Lock },
  { name: 'terms', path: '/terms', icon: FileText },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPage = useOpenHostedPage();

  return (
    <Section title={t('settings.about')}>
      <ListGroup>
        {LEGAL_PAGES.map(({ name, path, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.legal.${name}`)}
            onPress={() => openPage(path)}
          />
        ))}
        <ListRow
          icon={Info}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
    </Section>
  );
}
