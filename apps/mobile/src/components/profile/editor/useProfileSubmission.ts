import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useShowError } from '@/components/form/useShowError';
import { useConfirmDiscard } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  discardProfileDraft,
  type ProfileEdit,
  saveProfileEdit,
} from '@/services/profile/draftEditing';
import { syncProfileDraft } from '@/services/profile/draftSync';
import { useAppDispatch } from '@/store/hooks';

import type { ProfileForm } from './useProfileForm';

/** Every save becomes the draft first, so that it is kept whatever happens to the request. */
export function useProfileSubmission(form: ProfileForm) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const confirmDiscard = useConfirmDiscard();
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const [isSaving, setIsSaving] = useState(false);

  async function saveEdit(edit: ProfileEdit): Promise<void> {
    await dispatch(saveProfileEdit(edit));
    form.reset({ ...edit, photoUri: undefined });

    // During a slow request, the player can continue editing or leave.
    let hasNewEdits = false;
    const unsubscribe = form.subscribe({
      formState: { isDirty: true },
      callback: ({ isDirty }) => (hasNewEdits = Boolean(isDirty)),
    });
    const status = await dispatch(syncProfileDraft()).finally(unsubscribe);
    if (status === 'accepted') toast.showSuccess(t('profile.editor.saved'));
    if (status === 'refused' || hasNewEdits || !navigation.isFocused()) return;

    disableGuard();
    // The Profile tab explains a queued or conflicting draft.
    if (status === 'accepted') navigation.goBack();
    else navigation.popTo('Home', { screen: 'Profile' });
  }

  async function submitEdit(edit: ProfileEdit): Promise<void> {
    setIsSaving(true);
    try {
      await saveEdit(edit);
    } catch (error) {
      showError(error);
    } finally {
      setIsSaving(false);
    }
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    disableGuard();
    navigation.goBack();
    await dispatch(discardProfileDraft());
  }

  return { isSaving, submitForm: form.handleSubmit(submitEdit), discardDraft };
}
