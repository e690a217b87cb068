import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/context/AccountContext';
import {
  useRequestEmailConfirmationMutation,
  verificationApi,
} from '@/services/account/verificationApi';

export function EmailConfirmationStep() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const toast = useToast();
  const showError = useShowError();
  const [requestLink, { isLoading: isSending }] = useRequestEmailConfirmationMutation();
  const [fetchVerification, { isFetching }] = verificationApi.useLazyGetVerificationQuery();
  const [isSent, setIsSent] = useState(false);

  async function sendLink(): Promise<void> {
    const { error } = await requestLink();
    if (error) return showError(error);
    setIsSent(true);
    toast.showSuccess(t('verification.email.sent'));
  }

  // The link can be opened on another device, in which case this app never loses the focus.
  async function checkConfirmation(): Promise<void> {
    const { data, error } = await fetchVerification();
    if (error) showError(error);
    else if (data?.needsEmailConfirmation) toast.showError(t('verification.email.notConfirmed'));
  }

  return (
    <Card>
      <Section icon={Mail} title={t('verification.email.title')}>
        <Text>
          {t(isSent ? 'verification.email.instructions' : 'verification.email.introduction')}
        </Text>
        <Text variant="strong">{email}</Text>
        {isSent && (
          <Button
            label={t('verification.email.check')}
            busy={isFetching}
            onPress={checkConfirmation}
          />
        )}
        <Button
          variant={isSent ? 'tertiary' : 'primary'}
          label={t(isSent ? 'verification.email.resend' : 'verification.email.send')}
          busy={isSending}
          onPress={sendLink}
        />
      </Section>
    </Card>
  );
}
