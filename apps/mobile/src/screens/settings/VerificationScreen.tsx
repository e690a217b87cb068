import type { Verification } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { EmailConfirmationStep } from '@/components/verification/EmailConfirmationStep';
import { VerificationForm } from '@/components/verification/VerificationForm';
import { VerificationStatus } from '@/components/verification/VerificationStatus';
import { useGetVerificationQuery } from '@/services/account/verificationApi';

const EVIDENCE_FIELDS = ['licenceNumber', 'webPage', 'confirmationMethod'] as const;

function SentEvidence({ verification }: { verification: Verification }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {EVIDENCE_FIELDS.map((name) => {
        const value = verification[name];
        return (
          value !== null && (
            <ListRow key={name} title={t(`verification.fields.${name}`)} description={value} />
          )
        );
      })}
    </ListGroup>
  );
}

function isFormShown({ status, needsEmailConfirmation }: Verification, isEditing: boolean) {
  if (status === 'verified' || needsEmailConfirmation) return false;
  return status !== 'pending' || isEditing;
}

export function VerificationScreen() {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  const [isEditing, setIsEditing] = useState(false);
  const header = <ScreenHeader title={t('verification.title')} />;

  if (query.currentData && isFormShown(query.currentData, isEditing)) {
    return (
      <VerificationForm
        header={header}
        verification={query.currentData}
        onSent={() => setIsEditing(false)}
      >
        <VerificationStatus verification={query.currentData} />
      </VerificationForm>
    );
  }

  function renderNextStep(verification: Verification) {
    if (verification.status === 'verified') return null;
    if (verification.needsEmailConfirmation) return <EmailConfirmationStep />;
    return (
      <>
        <SentEvidence verification={verification} />
        <Button
          variant="secondary"
          label={t('verification.editRequest')}
          onPress={() => setIsEditing(true)}
        />
      </>
    );
  }

  return (
    <QueryScreen header={header} query={query}>
      {(verification) => (
        <>
          <VerificationStatus verification={verification} />
          {renderNextStep(verification)}
        </>
      )}
    </QueryScreen>
  );
}
