import type { ApplicationSummary } from '@lucarne/contracts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ATTENDANCE_STYLES, STATUS_STYLES } from '@/components/applications/statusStyles';
import { OutboxLabel } from '@/components/outbox/OutboxStatus';
import { PlayerOverview } from '@/components/players/PlayerOverview';
import { CheckboxIndicator } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';

import { useUnsentChanges } from './useUnsentChanges';

interface ApplicantRowProps {
  application: ApplicationSummary;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (applicationId: string) => void;
  onToggle: (application: ApplicationSummary) => void;
}

/** Only the latest step: the outcome, the player's answer, or else the status. */
function LatestStatus({ status, outcome, attendanceStatus }: ApplicationSummary) {
  const { t } = useTranslation();
  if (status === 'accepted' && outcome) {
    return (
      <StatusLabel {...STATUS_STYLES[outcome]} label={t(`applications.statuses.${outcome}`)} />
    );
  }
  if (status === 'accepted' && attendanceStatus) {
    return (
      <StatusLabel
        {...ATTENDANCE_STYLES[attendanceStatus]}
        label={t(`applications.attendance.${attendanceStatus}`)}
      />
    );
  }
  const label = status === 'submitted' ? t('applicants.new') : t(`applications.statuses.${status}`);
  return <StatusLabel {...STATUS_STYLES[status]} label={label} />;
}

export const ApplicantRow = memo(function ApplicantRow({
  application,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: ApplicantRowProps) {
  const { t } = useTranslation();
  const { player, distanceKm } = application;
  const { status, privateNote, changeEntry, decisionEntry } = useUnsentChanges(application);
  const statusLabel = <LatestStatus {...application} status={status} />;

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      className={`gap-1 px-4 py-2 active:opacity-60 ${isSelected ? 'bg-primary-tint' : 'bg-surface'}`}
      onPress={() => (isSelecting ? onToggle(application) : onOpen(application.id))}
      onLongPress={() => onToggle(application)}
    >
      <View className="flex-row items-center gap-3">
        {isSelecting && <CheckboxIndicator checked={isSelected} />}
        {player ? (
          <PlayerOverview player={{ ...player, distanceKm }} status={statusLabel} />
        ) : (
          <>
            <RowText
              title={t('applicants.unavailable.title')}
              description={t('applicants.unavailable.message')}
            />
            {statusLabel}
          </>
        )}
      </View>
      {privateNote !== '' && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={NotebookPen} size={14} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {privateNote}
          </Text>
        </View>
      )}
      <OutboxLabel status={(decisionEntry ?? changeEntry)?.status} />
    </Pressable>
  );
});
