import type { DisplayStatus } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

import { STATUS_STYLES } from './statusStyles';

interface ApplicationStatusChipProps {
  status: DisplayStatus;
  /** Replaces the word that the player sees for `status`. */
  label?: string;
}

export function ApplicationStatusChip({ status, label }: ApplicationStatusChipProps) {
  const { t } = useTranslation();
  return (
    <StatusChip {...STATUS_STYLES[status]} label={label ?? t(`applications.statuses.${status}`)} />
  );
}
