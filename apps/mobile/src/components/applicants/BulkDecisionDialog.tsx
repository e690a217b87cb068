import { type ClubOpportunity, isTransitionAllowed } from '@lucarne/contracts';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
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
  onClose,
  ...dialogProps
}: BulkDecisionDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [decideApplicants] = useDecideApplicantsMutation();
  const [includesAccepted, setIncludesAccepted] = useState(false);
  const changeable = applications.filter((application) =>
    isTransitionAllowed('club', application.status, status),
  );
  const [accepted, others] = partition(changeable, { status: 'accepted' });
  const applicationIds = (includesAccepted ? changeable : others).map(({ id }) => id);
  const excludedCount = applications.length - changeable.length;

  async function submitDecision(note: string | null, id: string) {
    const { updatedCount } = await decideApplicants({
      id,
      applicationIds,
      status,
      note,
      shouldSkipAccepted: !includesAccepted,
    }).unwrap();
    const outcome = t(`applicants.decisions.${status}.success`, { count: updatedCount });
    const skippedCount = applications.length - updatedCount;
    if (skippedCount === 0) toast.showSuccess(outcome);
    else toast.showInfo(t('applicants.selection.skipped', { outcome, count: skippedCount }));
    onDecided();
  }

  function closeDialog(): void {
    setIncludesAccepted(false);
    onClose();
  }

  return (
    <DecisionDialog
      {...dialogProps}
      title={t('applicants.selection.dialogTitle', { count: applications.length })}
      status={status}
      applicantCount={applicationIds.length}
      onSubmit={submitDecision}
      onClose={closeDialog}
    >
      {accepted.length > 0 && (
        <Checkbox
          label={t('applicants.selection.includeAccepted', { count: accepted.length })}
          description={t('applicants.selection.includeAcceptedHint')}
          value={includesAccepted}
          onChange={setIncludesAccepted}
        />
      )}
      {excludedCount > 0 && (
        <Notice message={t('applicants.selection.excluded', { count: excludedCount })} />
      )}
      {status === 'accepted' && (
        <OverbookingNotice opportunity={opportunity} acceptedCount={applicationIds.length} />
      )}
    </DecisionDialog>
  );
}
