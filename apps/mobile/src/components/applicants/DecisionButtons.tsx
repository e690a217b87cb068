import {
  type ApplicationState,
  DECISION_STATUSES,
  type DecisionStatus,
  isTransitionAllowed,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { STATUS_STYLES } from '@/components/applications/statusStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';

interface DecisionButtonsProps {
  applications: ApplicationState[];
  onPress: (status: DecisionStatus) => void;
}

/** A decision that no application allows is disabled, not removed, so the others never move. */
export function DecisionButtons({ applications, onPress }: DecisionButtonsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {DECISION_STATUSES.map((decision) => {
        const isAllowed = applications.some(({ status }) =>
          isTransitionAllowed('club', status, decision),
        );
        const { tone, icon } = STATUS_STYLES[decision];
        const { color, boxClasses } = TONES[isAllowed ? tone : 'neutral'];
        return (
          <Pressable
            key={decision}
            role="button"
            disabled={!isAllowed}
            className={`min-h-[52px] min-w-11 grow items-center justify-center gap-0.5 border px-0.5 py-1 active:opacity-60 ${boxClasses} ${isAllowed ? '' : 'opacity-40'}`}
            onPress={() => onPress(decision)}
          >
            <Icon icon={icon} color={color} size={18} />
            <Text variant="label" color={color} className="font-semibold">
              {t(`applicants.decisions.${decision}.action`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
