import { getProfileStatus, type PlayerProfile } from '@lucarne/contracts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const EDITOR_FIELDS = {
  public: 'visibility',
  hidden: 'visibility',
  consentRequired: 'guardianConsent',
  unsaved: undefined,
} as const;

interface ProfileStatusNoticeProps {
  /** The server's version: a draft changes nothing for other people. */
  profile: PlayerProfile;
  /** Replaces the explanation when the profile is not public. */
  warning?: string;
}

/** Says who can see the profile now, and leads to the field that changes it. */
export function ProfileStatusNotice({ profile, warning }: ProfileStatusNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = getProfileStatus(profile);
  const title = t(`profile.status.${status}.title`);
  const message = t(`profile.status.${status}.message`);
  const openEditor = () => navigation.navigate('ProfileEditor', { field: EDITOR_FIELDS[status] });

  if (status === 'public') {
    return (
      <ListGroup>
        <ListRow icon={Eye} title={title} description={message} onPress={openEditor} />
      </ListGroup>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title={title}
      message={warning ?? message}
      action={{ label: t(`profile.status.${status}.action`), onPress: openEditor }}
    />
  );
}
