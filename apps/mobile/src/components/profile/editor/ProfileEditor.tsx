import type { PlayerProfile } from '@lucarne/contracts';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/components/form/applyFieldErrors';
import { FormField } from '@/components/form/FormField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import type { ProfileEditorField } from '@/navigation/paramLists';
import type { ApiError } from '@/services/http/apiError';
import { selectUnsentProfileWrite } from '@/services/profile/profileEditing';
import { useAppSelector } from '@/store/hooks';

import { RefusalNotice } from '../RefusalNotice';
import { useEditedProfile } from '../useEditedProfile';
import { CareerField } from './CareerField';
import { GameFields } from './GameFields';
import { IdentityFields } from './IdentityFields';
import { PhotoField } from './PhotoField';
import { RecruitmentFields } from './RecruitmentFields';
import { type ProfileForm, useProfileForm } from './useProfileForm';
import { useProfileSubmission } from './useProfileSubmission';

/** Returns the server's refusal of the last save, and shows its errors beside their fields. */
function useRefusal(form: ProfileForm): ApiError | null {
  const refusal = useAppSelector((state) => {
    const entry = selectUnsentProfileWrite(state);
    return entry?.status === 'refused' ? entry.error : null;
  });
  const showErrors = useEffectEvent(({ fieldErrors }: ApiError) => {
    // Any other refusal concerns the whole profile; its notice is above the photo.
    if (!applyFieldErrors(form, fieldErrors)) form.setFocus('photoId');
  });

  useEffect(() => {
    if (refusal) showErrors(refusal);
  }, [refusal]);
  return refusal;
}

interface ProfileEditorProps {
  header: ReactNode;
  savedProfile: PlayerProfile;
  initialField?: ProfileEditorField;
}

export function ProfileEditor({ header, savedProfile, initialField }: ProfileEditorProps) {
  const { t } = useTranslation();
  const profile = useEditedProfile(savedProfile, { includesRefusedEdits: true });
  const form = useProfileForm(profile, savedProfile);
  const { isSaving, submitForm, discardRefusedEdits } = useProfileSubmission(form, profile);
  const refusal = useRefusal(form);

  const { control, setFocus } = form;
  const [birthDate, positions, genderCategory = null] = useWatch({
    control,
    name: ['birthDate', 'positions', 'genderCategory'],
  });
  useEffect(() => {
    if (initialField) setFocus(initialField);
  }, [initialField, setFocus]);

  return (
    <FormScreen
      header={header}
      footer={<Button label={t('common.actions.save')} busy={isSaving} onPress={submitForm} />}
    >
      <FormField control={control} name="photoId" className="gap-5">
        {() => (
          <>
            {refusal && (
              <RefusalNotice
                refusal={refusal}
                action={{ label: t('profile.draft.discard'), onPress: discardRefusedEdits }}
              />
            )}
            <PhotoField profile={profile} />
          </>
        )}
      </FormField>
      <IdentityFields control={control} profile={profile} />
      <GameFields control={control} />
      <FormField control={control} name="careerEntries">
        {(field) => <CareerField {...field} owner={{ birthDate, positions, genderCategory }} />}
      </FormField>
      <RecruitmentFields control={control} />
    </FormScreen>
  );
}
