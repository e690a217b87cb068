import type { Opportunity, OpportunityGroup } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useShowError } from '@/components/form/useShowError';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { OpportunityForm } from './opportunityForm';

type EditorAction = 'saveDraft' | 'publish' | 'saveChanges' | 'reopen' | 'deleteDraft';
type EditorOutcome = EditorAction | 'alreadyPublished';

/** The tab of the club's list that shows the result. Without one, the editor goes back. */
const RESULT_TABS: Partial<Record<EditorOutcome, OpportunityGroup>> = {
  saveDraft: 'draft',
  publish: 'upcoming',
  alreadyPublished: 'upcoming',
};

/** Closes the editor after a successful request, and keeps the input after a failed one. */
export function useEditorAction(form: OpportunityForm, opportunityId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const [pendingAction, setPendingAction] = useState<EditorAction | null>(null);

  function closeEditor(outcome: EditorOutcome) {
    // The user can have left during a slow request.
    if (!navigation.isFocused()) return;
    disableDiscardGuard();
    const group = RESULT_TABS[outcome];
    if (group === undefined) return navigation.goBack();
    navigation.popTo('Home', { screen: 'ClubOpportunities', params: { group } });
    if (outcome === 'publish') navigation.navigate('ShareOpportunity', { opportunityId });
  }

  async function runAction(action: EditorAction, sendRequests: () => Promise<Opportunity | void>) {
    setPendingAction(action);
    try {
      const opportunity = await sendRequests();
      // A publication can have succeeded although its response was lost.
      const isPublic = action === 'saveDraft' && opportunity && opportunity.status !== 'draft';
      const outcome = isPublic ? 'alreadyPublished' : action;
      toast.showSuccess(t(`opportunities.${outcome}.success`));
      closeEditor(outcome);
    } catch (error) {
      showError(error, form);
      setPendingAction(null);
    }
  }

  return { pendingAction, runAction };
}
