import { type Club, type Opportunity, opportunityInputSchema } from '@lucarne/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IncompleteClubNotice } from '@/components/club/IncompleteClubNotice';
import { useEditorForm } from '@/components/form/useEditorForm';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';

import {
  ContactFields,
  CriteriaFields,
  OfferFields,
  ScheduleFields,
  SummaryFields,
} from './opportunityFields';
import { createFormValues } from './opportunityForm';
import { type OpportunitySubmission, useOpportunitySubmission } from './useOpportunitySubmission';
import { VenueFields } from './VenueFields';

function DraftButtons({ submission }: { submission: OpportunitySubmission }) {
  const { t } = useTranslation();
  const { pendingAction, submitDraft, submitPublication } = submission;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('opportunities.saveDraft.action')}
        busy={pendingAction === 'saveDraft'}
        disabled={pendingAction === 'publish'}
        className="max-w-full grow px-3"
        onPress={submitDraft}
      />
      <Button
        label={t('opportunities.publish.action')}
        busy={pendingAction === 'publish'}
        disabled={pendingAction === 'saveDraft'}
        className="max-w-full grow-[2] px-2"
        onPress={submitPublication}
      />
    </View>
  );
}

interface OpportunityEditorProps {
  title: string;
  club: Club;
  /** Undefined for a new opportunity. */
  opportunity?: Opportunity;
  /** The opportunity whose details a new one starts with. */
  template?: Opportunity;
}

export function OpportunityEditor({ title, club, opportunity, template }: OpportunityEditorProps) {
  const { t } = useTranslation();
  const source = template ? { ...template, eventDate: null, deadline: null } : opportunity;
  const form = useEditorForm(opportunityInputSchema, createFormValues(club, source));
  const submission = useOpportunitySubmission(form, opportunity);
  const isPublished = opportunity !== undefined && opportunity.status !== 'draft';
  const isPending = submission.pendingAction !== null;

  const deleteButton = opportunity?.status === 'draft' && (
    <IconButton
      icon={Trash}
      label={t('opportunities.deleteDraft.action')}
      disabled={isPending}
      onPress={submission.requestDeletion}
    />
  );
  const footer = isPublished ? (
    <Button label={t('common.actions.save')} busy={isPending} onPress={submission.submitChanges} />
  ) : (
    <DraftButtons submission={submission} />
  );

  return (
    <FormScreen header={<ScreenHeader title={title} actions={deleteButton} />} footer={footer}>
      {club.kind === null && <IncompleteClubNotice />}
      {isPublished && <Notice message={t('opportunities.editor.changeNotice')} />}
      {template && <Notice message={t('opportunities.editor.duplicateNotice')} />}
      <SummaryFields control={form.control} />
      <ScheduleFields control={form.control} />
      <VenueFields form={form} initialLocation={source?.country ? source : club} />
      <CriteriaFields form={form} />
      <OfferFields control={form.control} />
      <ContactFields control={form.control} />
    </FormScreen>
  );
}
