import type { ApplicationStanding } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

import { STATUS_STYLES } from './statusStyles';

export function ApplicationStatusChip({ status }: { status: ApplicationStanding }) {
  const { t } = useTranslation();
  return <StatusChip {...STATUS_STYLES[status]} label={t(`applications.standings.${status}`)} />;
}
