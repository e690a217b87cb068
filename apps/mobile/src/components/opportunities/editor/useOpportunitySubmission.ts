import { isOrdered, type Opportunity, type OpportunityInput } from '@lucarne/contracts';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/components/form/applyFieldErrors';
import { useConfirm } from '@/components/ui/useConfirm';
import { useLanguage } from '@/i18n/useLanguage';
import { hasErrorCode } from '@/services/http/apiError';
import { requestAlertPermission } from '@/services/notifications/alerts';
import {
  useCreateOpportunityMutation,
  useDeleteDraftMutation,
  usePublishOpportunityMutation,
  useUpdateOpportunityMutation,
} from '@/services/opportunities/opportunitiesApi';
import { useAppDispatch } from '@/store/hooks';

import { useConfirmReopening } from '../owner/useOpportunityActions';
import { findPublicationErrors, type OpportunityForm } from './opportunityForm';
import { useEditorAction } from './useEditorAction';

export type OpportunitySubmission = ReturnType<typeof useOpportunitySubmission>;

export function useOpportunitySubmission(form: OpportunityForm, opportunity?: Opportunity) {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const confirmReopening = useConfirmReopening();
  const [createOpportunity] = useCreateOpportunityMutation();
  const [updateOpportunity] = useUpdateOpportunityMutation();
  const [publishOpportunity] = usePublishOpportunityMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  // Every attempt sends the same ID, so a retry creates no second draft.
  const [id] = useState(() => opportunity?.id ?? randomUUID());
  const { pendingAction, runAction } = useEditorAction(form, id);

  function saveInput(input: OpportunityInput) {
    const request = opportunity
      ? updateOpportunity({ id, ...form.getChanges(input) })
      : createOpportunity({ id, ...input });
    return request.unwrap();
  }

  function validatePublication(): boolean {
    const publishedDeadline = opportunity?.status === 'draft' ? null : opportunity?.deadline;
    const errors = findPublicationErrors(form.getValues(), language, publishedDeadline);
    return !applyFieldErrors(form, errors);
  }

  function confirmAction(action: 'publish' | 'deleteDraft') {
    return confirm({
      title: t(`opportunities.${action}.title`),
      message: t(`opportunities.${action}.message`),
      confirmLabel: t(`opportunities.${action}.confirm`),
      destructive: action === 'deleteDraft',
    });
  }

  async function sendPublication(input: OpportunityInput) {
    await saveInput(input);
    await publishOpportunity(id).unwrap();
    void dispatch(requestAlertPermission());
  }

  async function publishInput(input: OpportunityInput) {
    if (!validatePublication() || !(await confirmAction('publish'))) return;
    await runAction('publish', () => sendPublication(input));
  }

  async function saveChanges(input: OpportunityInput) {
    if (!validatePublication()) return;
    const isDeadlineExtended = !isOrdered(input.deadline, opportunity?.deadline);
    if (opportunity?.status === 'closed' && isDeadlineExtended && (await confirmReopening())) {
      await runAction('reopen', () => sendPublication(input));
    } else {
      await runAction('saveChanges', () => saveInput(input));
    }
  }

  async function sendDeletion() {
    try {
      await deleteDraft(id).unwrap();
    } catch (error) {
      // A retry after a lost response finds no draft.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  async function requestDeletion() {
    if (await confirmAction('deleteDraft')) await runAction('deleteDraft', sendDeletion);
  }

  // The second argument adds the publication errors to those of the draft schema.
  return {
    pendingAction,
    submitDraft: form.handleSubmit((input) => runAction('saveDraft', () => saveInput(input))),
    submitPublication: form.handleSubmit(publishInput, validatePublication),
    submitChanges: form.handleSubmit(saveChanges, validatePublication),
    requestDeletion,
  };
}
