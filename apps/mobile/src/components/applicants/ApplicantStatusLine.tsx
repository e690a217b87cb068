import type { ApplicationSummary } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { AttendanceChip } from '@/components/applications/AttendanceChip';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

export function ApplicantStatusLine({ application }: { application: ApplicationSummary }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { status, attendanceStatus, createdAt } = application;

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <ApplicationStatusChip
        status={status}
        label={status === 'submitted' ? t('applicants.new') : undefined}
      />
      {status === 'accepted' && <AttendanceChip status={attendanceStatus} />}
      {status === 'submitted' && (
        <Text variant="caption" color="foreground-secondary">
          {formatRelativeTime(createdAt)}
        </Text>
      )}
    </View>
  );
}
