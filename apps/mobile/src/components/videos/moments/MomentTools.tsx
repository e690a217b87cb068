import { MAX_SEGMENT_COUNT } from '@lucarne/contracts';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { MomentEditing } from './useMomentEditing';

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

function ToolButton({ label, icon, disabled, onPress }: ToolButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-14 flex-1 items-center justify-center gap-1 active:bg-foreground/10 ${disabled ? 'opacity-40' : ''}`}
      onPress={onPress}
    >
      <Icon icon={icon} color="foreground" />
      <Text variant="label" className="text-center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The actions on the moment under the playhead. Elsewhere, a hint of the same height. */
export function MomentTools({
  editing,
  positionMs,
}: {
  editing: MomentEditing;
  positionMs: number;
}) {
  const { t } = useTranslation();
  const { moments, activeMoment: moment } = editing;

  if (moment === undefined) {
    return (
      <View className="min-h-14 justify-center px-4">
        <Text variant="caption" color="foreground-secondary" className="text-center">
          {moments.length < MAX_SEGMENT_COUNT
            ? t('moments.hints.next')
            : t('moments.hints.full', { maxCount: MAX_SEGMENT_COUNT })}
        </Text>
      </View>
    );
  }

  const index = moments.indexOf(moment);
  return (
    <View className="flex-row">
      <ToolButton
        label={t('moments.tools.startHere')}
        icon={ArrowRightFromLine}
        onPress={() => editing.moveMomentEdge(moment, 'startMs', positionMs)}
      />
      <ToolButton
        label={t('moments.tools.endHere')}
        icon={ArrowRightToLine}
        onPress={() => editing.moveMomentEdge(moment, 'endMs', positionMs + 1)}
      />
      <ToolButton
        label={t('moments.tools.earlier')}
        icon={ArrowLeft}
        disabled={index === 0}
        onPress={() => editing.reorderMoment(moment, index - 1)}
      />
      <ToolButton
        label={t('moments.tools.later')}
        icon={ArrowRight}
        disabled={index === moments.length - 1}
        onPress={() => editing.reorderMoment(moment, index + 1)}
      />
      <ToolButton
        label={t('moments.tools.remove')}
        icon={Trash}
        onPress={() => editing.removeMoment(moment)}
      />
    </View>
  );
}
