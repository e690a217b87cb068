import { type ClubOpportunity, countUndecidedApplicants } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useRejectRemainingApplicantsMutation } from '@/services/applicants/applicantsApi';

import { DecisionDialog } from './DecisionDialog';

interface RejectRemainingDialogProps {
  opportunity: ClubOpportunity;
  visible: boolean;
  onClose: () => void;
}

export function RejectRemainingDialog({ opportunity, ...dialogProps }: RejectRemainingDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [rejectRemaining] = useRejectRemainingApplicantsMutation();
  const shortlistedCount = opportunity.isEventPast
    ? 0
    : opportunity.applicantCounts.statusCounts.shortlisted;

  async function submitRejection(note: string | null, id: string) {
    const { updatedCount } = await rejectRemaining({
      id,
      opportunityId: opportunity.id,
      note,
    }).unwrap();
    toast.showSuccess(t('applicants.decisions.rejected.success', { count: updatedCount }));
  }

  return (
    <DecisionDialog
      {...dialogProps}
      title={t('applicants.remaining.title')}
      status="rejected"
      applicantCount={countUndecidedApplicants(opportunity)}
      onSubmit={submitRejection}
    >
      <Text>{t('applicants.remaining.message')}</Text>
      {shortlistedCount > 0 && (
        <Notice message={t('applicants.remaining.shortlisted', { count: shortlistedCount })} />
      )}
    </DecisionDialog>
  );
}
