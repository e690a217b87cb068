import { ADULT_AGE, calculateAge, getUtcDate, type PlayerProfile } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useConfirm, useConfirmDiscard } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  discardProfileInput,
  discardUnsentProfileWrites,
  saveProfileInput,
  selectUnsentProfileWrite,
} from '@/services/profile/profileEditing';
import { selectHasProfileInput } from '@/services/profile/profileInputSlice';
import type { ProfileValues } from '@/services/profile/profileMerge';
import type { AppStore } from '@/store/AppStore';
import { selectIsOnline } from '@/store/connectivitySlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/RootState';

import type { ProfileForm } from './useProfileForm';

function selectIsFirstAttemptPending(state: RootState): boolean {
  const { status, failureCount } = selectUnsentProfileWrite(state) ?? {};
  return (
    selectIsOnline(state) && failureCount === 0 && (status === 'queued' || status === 'sending')
  );
}

function waitForFirstAttempt(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    function resolveWhenSettled(): void {
      if (selectIsFirstAttemptPending(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(resolveWhenSettled);
    resolveWhenSettled();
  });
}

/** Every save enters the outbox first, so that it is kept whatever happens to the request. */
export function useProfileSubmission(form: ProfileForm, profile: PlayerProfile) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const discardInput = () => store.dispatch(discardProfileInput());
  const disableGuard = useDiscardGuard(useAppSelector(selectHasProfileInput), discardInput);
  const [isSaving, setIsSaving] = useState(false);

  /** A minor cannot make a saved birth date earlier. */
  async function confirmBirthDate(birthDate = profile.birthDate): Promise<boolean> {
    if (birthDate === null || birthDate === profile.birthDate) return true;
    const age = calculateAge(birthDate, getUtcDate(new Date()));
    if (age >= ADULT_AGE) return true;
    return confirm({
      title: t('verification.birthDate.title', { age }),
      message: t('verification.birthDate.message', { date: formatDate(birthDate, 'long') }),
      confirmLabel: t('verification.birthDate.confirm'),
      cancelLabel: t('verification.birthDate.cancel'),
    });
  }

  async function saveValues(values: Partial<ProfileValues>): Promise<void> {
    if (!(await confirmBirthDate(values.birthDate))) return form.setFocus('birthDate');
    setIsSaving(true);
    await store.dispatch(saveProfileInput(profile, values));
    await waitForFirstAttempt(store);
    setIsSaving(false);

    const status = selectUnsentProfileWrite(store.getState())?.status ?? 'accepted';
    if (status === 'accepted') toast.showSuccess(t('profile.editor.saved'));
    // During a slow request, the player can continue editing or leave.
    const hasNewInput = selectHasProfileInput(store.getState());
    if (status === 'refused' || hasNewInput || !navigation.isFocused()) return;

    disableGuard();
    // The Profile tab explains a queued or conflicting edit.
    if (status === 'accepted') navigation.goBack();
    else navigation.popTo('Home', { screen: 'Profile' });
  }

  async function discardRefusedEdits(): Promise<void> {
    if (!(await confirmDiscard())) return;
    disableGuard();
    navigation.goBack();
    await Promise.all([discardInput(), store.dispatch(discardUnsentProfileWrites())]);
  }

  return { isSaving, submitForm: form.handleSubmit(saveValues), discardRefusedEdits };
}
