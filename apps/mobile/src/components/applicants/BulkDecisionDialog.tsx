import { type ClubOpportunity, isTransitionAllowed } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/useToast';
import { useDecideApplicantsMutation } from '@/services/applicants/applicantsApi';

import { DecisionDialog } from './DecisionDialog';
import { OverbookingNotice } from './OverbookingNotice';
import type { Decision } from './useDecisionDialog';

interface BulkDecisionDialogProps {
  visible: boolean;
  decision: Decision;
  opportunity: ClubOpportunity | undefined;
  onDecided: () => void;
  onClose: () => void;
}

export function BulkDecisionDialog({
  decision: { status, applications },
  opportunity,
  onDecided,
  ...dialogProps
}: BulkDecisionDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [decideApplicants] = useDecideApplicantsMutation();
  const applicationIds = applications
    .filter((application) => isTransitionAllowed('club', application.status, status))
    .map(({ id }) => id);
  const excludedCount = applications.length - applicationIds.length;

  async function submitDecision(note: string | null, id: string) {
    const { updatedCount } = await decideApplicants({ id, applicationIds, status, note }).unwrap();
    const outcome = t(`applicants.decisions.${status}.success`, { count: updatedCount });
    const skippedCount = applications.length - updatedCount;
    if (skippedCount === 0) toast.showSuccess(outcome);
    else toast.showInfo(t('applicants.selection.skipped', { outcome, count: skippedCount }));
    onDecided();
  }

  return (
    <DecisionDialog
      {...dialogProps}
      title={t('applicants.selection.dialogTitle', { count: applications.length })}
      status={status}
      applicantCount={applicationIds.length}
      onSubmit={submitDecision}
    >
      {excludedCount > 0 && (
        <Notice message={t('applicants.selection.excluded', { count: excludedCount })} />
      )}
      {status === 'accepted' && (
        <OverbookingNotice opportunity={opportunity} acceptedCount={applicationIds.length} />
      )}
    </DecisionDialog>
  );
}
