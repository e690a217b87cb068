import type { ApplicationSummary } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { AttendanceChip } from '@/components/applications/AttendanceChip';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { decisionWrite } from '@/services/applicants/decisionWrite';

import { useUnsentChanges } from './useUnsentChanges';

export function ApplicantStatusLine({ application }: { application: ApplicationSummary }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { attendanceStatus, outcome, createdAt } = application;
  const { status, decisionEntry } = useUnsentChanges(application);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <ApplicationStatusChip
          status={status}
          label={status === 'submitted' ? t('applicants.new') : undefined}
        />
        {status === 'accepted' &&
          (outcome ? (
            <ApplicationStatusChip status={outcome} />
          ) : (
            <AttendanceChip status={attendanceStatus} />
          ))}
        {status === 'submitted' && (
          <Text variant="caption" color="foreground-secondary">
            {formatRelativeTime(createdAt)}
          </Text>
        )}
      </View>
      <OutboxStatus write={decisionWrite} entry={decisionEntry} />
    </>
  );
}
