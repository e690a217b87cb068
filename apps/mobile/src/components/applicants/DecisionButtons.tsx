import {
  type ApplicationStatus,
  type DecisionStatus,
  isTransitionAllowed,
} from '@lucarne/contracts';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface DecisionButtonsProps {
  /** The current status of each applicant that the decision applies to. */
  statuses: ApplicationStatus[];
  onPress: (status: DecisionStatus) => void;
  /** A further tertiary button. */
  children?: ReactNode;
}

/** A decision that no applicant allows is disabled, not removed, so the others never move. */
export function DecisionButtons({ statuses, onPress, children }: DecisionButtonsProps) {
  const { t } = useTranslation();

  function renderButton(decision: DecisionStatus, props: Partial<ComponentProps<typeof Button>>) {
    return (
      <Button
        {...props}
        label={t(`applicants.decisions.${decision}.action`)}
        disabled={!statuses.some((status) => isTransitionAllowed('club', status, decision))}
        onPress={() => onPress(decision)}
      />
    );
  }

  return (
    <View className="-mt-2 gap-1">
      <View className="-mx-2 flex-row flex-wrap justify-around">
        {children}
        {renderButton('in_review', { variant: 'tertiary', className: 'min-h-11' })}
        {renderButton('shortlisted', { variant: 'tertiary', className: 'min-h-11' })}
      </View>
      <View className="flex-row gap-2">
        {renderButton('rejected', { variant: 'destructive', className: 'flex-1' })}
        {renderButton('accepted', { variant: 'primary', className: 'flex-1' })}
      </View>
    </View>
  );
}
