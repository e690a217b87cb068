import {
  type Application,
  type ClubOpportunity,
  countFreePlaces,
  decisionNoteInputSchema,
  type DecisionStatus,
  isTransitionAllowed,
} from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedClose } from '@/components/form/useGuardedClose';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { decisionWrite } from '@/services/applicants/decisionWrite';
import { useAppSelector } from '@/store/hooks';

import { DecisionButtons } from './DecisionButtons';
import { DecisionNoteField } from './DecisionDialog';
import { useUnsentChanges } from './useUnsentChanges';

interface DecisionFooterProps {
  application: Application;
  opportunity: ClubOpportunity | undefined;
  onDecide: (status: DecisionStatus, note: string | null) => void;
}

/** The decisions on one applicant: one tap each, or through a dialog that adds a note. */
export function DecisionFooter({ application, opportunity, onDecide }: DecisionFooterProps) {
  const { t } = useTranslation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const form = useZodForm(decisionNoteInputSchema, { defaultValues: { note: '' } });
  const closeNote = useGuardedClose(form.formState, () => setIsNoteOpen(false));
  const { status } = useUnsentChanges(application);
  const unsentAcceptanceCount = useAppSelector(
    (state) =>
      decisionWrite
        .selectEntries(state)
        .filter(
          ({ payload }) =>
            payload.opportunityId === opportunity?.id && payload.status === 'accepted',
        ).length,
  );
  const isFull = opportunity !== undefined && countFreePlaces(opportunity) <= unsentAcceptanceCount;

  function decideWithNote(decision: DecisionStatus): Promise<void> {
    return form.handleSubmit(({ note }) => {
      setIsNoteOpen(false);
      onDecide(decision, note);
    })();
  }

  return (
    <>
      {isFull && isTransitionAllowed('club', status, 'accepted') && (
        <Text variant="label" color="warning" className="pb-2 text-center">
          {t('applicants.overbooking', {
            count: unsentAcceptanceCount + 1 - countFreePlaces(opportunity),
          })}
        </Text>
      )}
      <DecisionButtons statuses={[status]} onPress={(decision) => onDecide(decision, null)}>
        <Button
          variant="tertiary"
          label={t('applicants.note.add')}
          className="min-h-11"
          onPress={() => setIsNoteOpen(true)}
        />
      </DecisionButtons>
      <Dialog
        visible={isNoteOpen}
        title={application.player?.displayName ?? t('applicants.unavailable.title')}
        footer={<DecisionButtons statuses={[status]} onPress={decideWithNote} />}
        onClose={closeNote}
        onClosed={() => form.reset()}
      >
        <DecisionNoteField autoFocus control={form.control} status="accepted" applicantCount={1} />
      </Dialog>
    </>
  );
}
