import type { PlayerProfile } from '@lucarne/contracts';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/components/form/applyFieldErrors';
import { FormField } from '@/components/form/FormField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import type { ProfileEditorField } from '@/navigation/paramLists';
import { type DraftRefusal, selectProfileDraft } from '@/services/profile/profileDraftSlice';
import { useAppSelector } from '@/store/hooks';

import { RefusalNotice } from '../RefusalNotice';
import { useProfileWithDraft } from '../useProfileWithDraft';
import { CareerField } from './CareerField';
import { GameFields } from './GameFields';
import { IdentityFields } from './IdentityFields';
import { PhotoField } from './PhotoField';
import { RecruitmentFields } from './RecruitmentFields';
import { type ProfileForm, useProfileForm } from './useProfileForm';
import { useProfileSubmission } from './useProfileSubmission';

function useRefusalErrors(form: ProfileForm, refusal: DraftRefusal | null | undefined): void {
  const showErrors = useEffectEvent(({ fieldErrors }: DraftRefusal) => {
    // Any other refusal concerns the photo or the whole profile; its notice is above the photo.
    if (!applyFieldErrors(form, fieldErrors)) form.setFocus('photoUri');
  });

  useEffect(() => {
    if (refusal) showErrors(refusal);
  }, [refusal]);
}

interface ProfileEditorProps {
  header: ReactNode;
  savedProfile: PlayerProfile;
  initialField?: ProfileEditorField;
}

export function ProfileEditor({ header, savedProfile, initialField }: ProfileEditorProps) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectProfileDraft);
  const profile = useProfileWithDraft(savedProfile, draft);
  const form = useProfileForm(profile, savedProfile.birthDate);
  const { isSaving, submitForm, discardDraft } = useProfileSubmission(form);
  useRefusalErrors(form, draft?.refusal);

  const { setFocus } = form;
  useEffect(() => {
    if (initialField) setFocus(initialField);
  }, [initialField, setFocus]);

  return (
    <FormScreen
      header={header}
      footer={<Button label={t('common.actions.save')} busy={isSaving} onPress={submitForm} />}
    >
      <FormField control={form.control} name="photoUri" className="gap-5">
        {({ value, onChange }) => (
          <>
            {draft?.refusal && (
              <RefusalNotice
                refusal={draft.refusal}
                action={{ label: t('profile.draft.discard'), onPress: discardDraft }}
              />
            )}
            <PhotoField
              displayName={profile.displayName}
              uri={value === undefined ? profile.photoUrl : value}
              onChange={onChange}
            />
          </>
        )}
      </FormField>
      <IdentityFields control={form.control} profile={profile} />
      <GameFields control={form.control} />
      <FormField control={form.control} name="careerEntries">
        {(field) => <CareerField {...field} />}
      </FormField>
      <RecruitmentFields control={form.control} />
    </FormScreen>
  );
}
