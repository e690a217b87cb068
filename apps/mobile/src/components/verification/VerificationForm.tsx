import {
  MAX_CONFIRMATION_METHOD_LENGTH,
  type Verification,
  type VerificationInput,
  verificationInputSchema,
} from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/context/AccountContext';
import { useRequestVerificationMutation } from '@/services/account/verificationApi';
import { requestAlertPermission } from '@/services/notifications/alerts';
import { useAppDispatch } from '@/store/hooks';

interface VerificationFormProps {
  header: ReactNode;
  verification: Verification;
  onSent: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function VerificationForm({
  header,
  verification,
  onSent,
  children,
}: VerificationFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const subject = useAccount().role === 'club' ? 'club' : 'person';
  const [requestVerification] = useRequestVerificationMutation();
  const form = useEditorForm(verificationInputSchema, {
    licenceNumber: verification.licenceNumber ?? '',
    webPage: verification.webPage ?? '',
    confirmationMethod: verification.confirmationMethod ?? '',
  });
  useDiscardGuard(form.formState.isDirty);

  async function sendRequest(input: VerificationInput): Promise<void> {
    const { error } = await requestVerification(input);
    if (error) return showError(error, form);
    onSent();
    await dispatch(requestAlertPermission());
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('verification.form.submit')}
          busy={form.formState.isSubmitting}
          onPress={form.handleSubmit(sendRequest)}
        />
      }
    >
      {children}
      <Section
        title={t('verification.form.title')}
        description={t(`verification.form.${subject}.description`)}
      >
        <FormTextField
          optional
          control={form.control}
          name="licenceNumber"
          label={t('verification.fields.licenceNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          optional
          control={form.control}
          name="webPage"
          label={t('verification.fields.webPage')}
          hint={t(`verification.form.${subject}.webPageHint`)}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          multiline
          control={form.control}
          name="confirmationMethod"
          label={t('verification.fields.confirmationMethod')}
          hint={t('verification.form.confirmationMethodHint')}
          characterLimit={MAX_CONFIRMATION_METHOD_LENGTH}
        />
      </Section>
    </FormScreen>
  );
}
