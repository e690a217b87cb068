import { formatLocation } from '@lucarne/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/context/AccountContext';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetOwnClubQuery } from '@/services/club/clubApi';

export function AccountSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { email, role } = account;
  const { currentData: club } = useGetOwnClubQuery(undefined, { skip: role !== 'club' });
  const name = club?.name ?? account.displayName;

  return (
    <ListGroup>
      <ListRow leading={<Avatar name={name} />} title={name} description={email} />
      <ListRow
        icon={UserRoundPen}
        title={t('settings.account.title')}
        description={`${t(`football.roles.${role}`)} · ${formatLocation(account, language)}`}
        onPress={() => navigation.navigate('AccountEditor')}
      />
      {(role === 'scout' || role === 'agent') && (
        <ListRow
          icon={BriefcaseBusiness}
          title={t('network.editor.title')}
          onPress={() => navigation.navigate('ScoutAgentProfileEditor')}
        />
      )}
      {role !== 'player' && (
        <ListRow
          icon={BadgeCheck}
          title={t('verification.title')}
          value={t(`verification.label.${account.isVerified ? 'verified' : 'unverified'}`)}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </ListGroup>
  );
}
