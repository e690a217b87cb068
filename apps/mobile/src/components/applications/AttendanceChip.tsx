import type { AttendanceStatus } from '@lucarne/contracts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

import { ATTENDANCE_STYLES } from './statusStyles';

/** For an accepted application. `status` is null until the player answers. */
export function AttendanceChip({ status }: { status: AttendanceStatus | null }) {
  const { t } = useTranslation();
  if (status === null) {
    return (
      <StatusChip
        tone="warning"
        icon={CalendarClock}
        label={t('applications.attendance.pending')}
      />
    );
  }
  return (
    <StatusChip {...ATTENDANCE_STYLES[status]} label={t(`applications.attendance.${status}`)} />
  );
}
