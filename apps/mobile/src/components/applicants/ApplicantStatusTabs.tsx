import {
  type ApplicantCounts,
  APPLICATION_STATUSES,
  type ApplicationStatus,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { TopTabs } from '@/components/ui/TopTabs';

const TAB_VALUES = ['all', ...APPLICATION_STATUSES] as const;

interface ApplicantStatusTabsProps {
  /** Undefined selects every status. */
  status: ApplicationStatus | undefined;
  counts: ApplicantCounts | undefined;
  onChange: (status: ApplicationStatus | undefined) => void;
}

export function ApplicantStatusTabs({ status, counts, onChange }: ApplicantStatusTabsProps) {
  const { t } = useTranslation();
  return (
    <TopTabs
      label={t('opportunities.owner.status')}
      options={TAB_VALUES.map((value) => ({
        value,
        label: t(`applicants.tabs.${value}`),
        count: value === 'all' ? counts?.totalCount : counts?.statusCounts[value],
      }))}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
