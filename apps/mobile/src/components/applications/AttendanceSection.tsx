import { type Application, ATTENDANCE_STATUSES, type AttendanceStatus } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useUpdateOwnApplicationMutation } from '@/services/applications/applicationsApi';

import { AttendanceChip } from './AttendanceChip';

/** An accepted player's answer, which they can change. */
export function AttendanceSection({ application }: { application: Application }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const [updateApplication] = useUpdateOwnApplicationMutation();
  const [pendingStatus, setPendingStatus] = useState<AttendanceStatus | null>(null);
  const { id, attendanceStatus } = application;

  async function sendAnswer(status: AttendanceStatus) {
    if (pendingStatus !== null) return;
    setPendingStatus(status);
    const { error } = await updateApplication({ id, attendanceStatus: status });
    setPendingStatus(null);
    if (error) showError(error);
  }

  return (
    <Section
      title={t('applications.attendance.title')}
      description={t('applications.attendance.hint')}
    >
      {attendanceStatus !== null && <AttendanceChip status={attendanceStatus} />}
      <View className="flex-row flex-wrap gap-2">
        {ATTENDANCE_STATUSES.filter((status) => status !== attendanceStatus).map((status) => (
          <Button
            key={status}
            variant={status === 'confirmed' ? 'primary' : 'secondary'}
            label={t(`applications.attendance.answers.${status}`)}
            busy={status === pendingStatus}
            className="max-w-full grow"
            onPress={() => sendAnswer(status)}
          />
        ))}
      </View>
    </Section>
  );
}
