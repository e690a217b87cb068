import type { Application, ClubOpportunity } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useUpdateApplicantMutation } from '@/services/applicants/applicantsApi';

import { DecisionButtons } from './DecisionButtons';
import { DecisionDialog } from './DecisionDialog';
import { OverbookingNotice } from './OverbookingNotice';
import { useDecisionDialog } from './useDecisionDialog';

interface DecisionFooterProps {
  application: Application;
  opportunity: ClubOpportunity | undefined;
}

/** The decisions on one applicant. */
export function DecisionFooter({ application, opportunity }: DecisionFooterProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [updateApplicant] = useUpdateApplicantMutation();
  const { decision, isOpen, openDialog, closeDialog } = useDecisionDialog();
  const applications = [application];

  async function submitDecision(note: string | null) {
    await updateApplicant({ id: application.id, status: decision.status, note }).unwrap();
    toast.showSuccess(t(`applicants.decisions.${decision.status}.success`, { count: 1 }));
  }

  return (
    <>
      <DecisionButtons
        applications={applications}
        onPress={(status) => openDialog({ status, applications })}
      />
      <DecisionDialog
        visible={isOpen}
        title={application.player?.displayName ?? t('applicants.unavailable.title')}
        status={decision.status}
        applicantCount={1}
        onSubmit={submitDecision}
        onClose={closeDialog}
      >
        {decision.status === 'accepted' && (
          <OverbookingNotice opportunity={opportunity} acceptedCount={1} />
        )}
      </DecisionDialog>
    </>
  );
}
