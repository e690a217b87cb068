import type { ApplicationSummary } from '@lucarne/contracts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { OutboxLabel } from '@/components/outbox/OutboxStatus';
import { PlayerOverview } from '@/components/players/PlayerOverview';
import { CheckboxIndicator } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';

import { ApplicantStatusLine } from './ApplicantStatusLine';
import { usePrivateNote } from './usePrivateNote';

interface ApplicantRowProps {
  application: ApplicationSummary;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (applicationId: string) => void;
  onToggle: (application: ApplicationSummary) => void;
}

export const ApplicantRow = memo(function ApplicantRow({
  application,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: ApplicantRowProps) {
  const { t } = useTranslation();
  const { privateNote, entry } = usePrivateNote(application);
  const stateClasses = isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface';

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      className={`gap-2 border p-3 active:opacity-60 ${stateClasses}`}
      onPress={() => (isSelecting ? onToggle(application) : onOpen(application.id))}
      onLongPress={() => onToggle(application)}
    >
      <View className="flex-row">
        {application.player ? (
          <PlayerOverview player={application.player} />
        ) : (
          <RowText
            title={t('applicants.unavailable.title')}
            description={t('applicants.unavailable.message')}
          />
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
      <OutboxLabel status={entry?.status} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <ApplicantStatusLine application={application} />
        </View>
        {isSelecting && <CheckboxIndicator checked={isSelected} />}
      </View>
    </Pressable>
  );
});
