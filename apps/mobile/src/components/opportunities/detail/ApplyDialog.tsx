import {
  createApplicationInputSchema,
  isMinorApplyingAbroad,
  MAX_APPLICATION_MESSAGE_LENGTH,
  type Opportunity,
  type PlayerProfile,
} from '@lucarne/contracts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/http/apiError';
import { requestAlertPermission } from '@/services/notifications/alerts';
import { useSubmitApplicationMutation } from '@/services/opportunities/opportunitiesApi';
import { useAppDispatch } from '@/store/hooks';

import { usePlayerProfileQuery } from '../usePlayerProfileQuery';

function ApplyNotices({
  opportunity,
  profile,
}: {
  opportunity: Opportunity;
  profile: PlayerProfile;
}) {
  const { t } = useTranslation();

  return (
    <>
      {isMinorApplyingAbroad(profile, opportunity) && (
        <Notice
          tone="warning"
          title={t('opportunities.apply.minorAbroadTitle')}
          message={t('opportunities.apply.minorAbroadMessage')}
        />
      )}
      {profile.visibility === 'hidden' && (
        <Notice icon={EyeOff} message={t('opportunities.apply.hiddenProfile')} />
      )}
      <Text>{t('opportunities.apply.summary', { clubName: opportunity.club.name })}</Text>
    </>
  );
}

/** A retry after a lost response gets `application_already_exists`, which is a success. */
function isSubmissionFailure(error: unknown): boolean {
  return error !== undefined && !hasErrorCode(error, 'application_already_exists');
}

interface ApplyDialogProps {
  opportunity: Opportunity;
  visible: boolean;
  onClose: () => void;
}

/** Keeps the message when it closes, so the player can read the opportunity again. */
export function ApplyDialog({ opportunity, visible, onClose }: ApplyDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const profileQuery = usePlayerProfileQuery();
  const profile = profileQuery.currentData;
  const [submitApplication, { error, isLoading, reset }] = useSubmitApplicationMutation();
  const form = useZodForm(createApplicationInputSchema, {
    defaultValues: { opportunityId: opportunity.id, message: '' },
  });
  useDiscardGuard(form.formState.isDirty && opportunity.application === null);

  const submitForm = form.handleSubmit(async (input) => {
    const result = await submitApplication(input);
    if (isSubmissionFailure(result.error)) return;
    onClose();
    toast.showSuccess(t('opportunities.apply.success'));
    void dispatch(requestAlertPermission());
  });

  const footer = (
    <>
      {isSubmissionFailure(error) && <Notice tone="error" message={getErrorMessage(error)} />}
      {/* The profile decides which notices the player must read first. */}
      <Button
        label={t('opportunities.apply.submit')}
        busy={isLoading}
        disabled={profile === undefined}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Dialog
      visible={visible}
      title={t('opportunities.apply.ownApplication')}
      footer={footer}
      onClose={onClose}
      onClosed={reset}
    >
      {profile ? (
        <ApplyNotices opportunity={opportunity} profile={profile} />
      ) : (
        <QueryView query={profileQuery} skeleton={<Spinner />} />
      )}
      <FormTextField
        optional
        multiline
        control={form.control}
        name="message"
        label={t('opportunities.apply.message')}
        characterLimit={MAX_APPLICATION_MESSAGE_LENGTH}
      />
    </Dialog>
  );
}
