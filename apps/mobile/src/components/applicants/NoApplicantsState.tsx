import Inbox from 'lucide-react-native/icons/inbox';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoApplicantsStateProps {
  /** A status tab or a player filter narrows the list. */
  isFiltered: boolean;
  onShowAll: () => void;
  onRefresh: () => unknown;
}

export function NoApplicantsState({ isFiltered, onShowAll, onRefresh }: NoApplicantsStateProps) {
  const { t } = useTranslation();
  const variant = isFiltered ? 'noMatch' : 'noApplicants';

  return (
    <EmptyState
      icon={isFiltered ? UserRoundSearch : Inbox}
      title={t(`applicants.${variant}.title`)}
      message={t(`applicants.${variant}.message`)}
      action={{
        label: t(`applicants.${variant}.action`),
        onPress: () => (isFiltered ? onShowAll() : onRefresh()),
      }}
    />
  );
}
