import { type ClubOpportunity, countUndecidedApplicants, getClosingStep } from '@lucarne/contracts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseOpportunity } from '@/components/opportunities/owner/useCloseOpportunity';
import { Notice } from '@/components/ui/Notice';
import { useHasOpenModal } from '@/components/ui/overlay/ConfirmProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { RejectRemainingDialog } from './RejectRemainingDialog';

interface ClosingPromptProps {
  opportunity: ClubOpportunity;
  /** Omits the notice that otherwise stays while a step is due. */
  noticeHidden?: boolean;
  className?: string;
}

/**
 * Offers to close once the places are filled, and then to reject the remaining applicants. Each
 * dialog opens by itself only when its step becomes due on the focused screen.
 */
export function ClosingPrompt({ opportunity, noticeHidden, className }: ClosingPromptProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeOpportunity = useCloseOpportunity();
  const hasOpenModal = useHasOpenModal();
  const [isRejectionOpen, setIsRejectionOpen] = useState(false);
  const step = getClosingStep(opportunity);
  const previousStepRef = useRef(step);

  const notices = {
    close: {
      message: t('applicants.filled.notice'),
      action: {
        label: t('opportunities.close.action'),
        onPress: () =>
          void closeOpportunity(opportunity.id, { title: t('applicants.filled.title') }),
      },
    },
    reject_remaining: {
      message: t('applicants.remaining.notice', { count: countUndecidedApplicants(opportunity) }),
      action: { label: t('applicants.remaining.action'), onPress: () => setIsRejectionOpen(true) },
    },
  };

  const openStepDialog = useEffectEvent(() => {
    if (step !== null && navigation.isFocused()) notices[step].action.onPress();
  });
  useEffect(() => {
    if (hasOpenModal) return;
    if (step !== previousStepRef.current) openStepDialog();
    previousStepRef.current = step;
  }, [hasOpenModal, step]);

  return (
    <>
      {step !== null && !noticeHidden && <Notice className={className} {...notices[step]} />}
      <RejectRemainingDialog
        opportunity={opportunity}
        visible={isRejectionOpen}
        onClose={() => setIsRejectionOpen(false)}
      />
    </>
  );
}
