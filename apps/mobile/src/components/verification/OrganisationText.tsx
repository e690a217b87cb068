import type { UserSummary } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** Anyone can type a famous club's name, so it reads as a claim until it is verified. */
export function OrganisationText({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { organisation, isVerified } = user;

  if (organisation === null) return null;
  if (isVerified)
    return (
      <Text variant="strong" className="text-left">
        {organisation}
      </Text>
    );
  return (
    <Text color="foreground-secondary" className="text-left">
      {t('verification.claimedOrganisation', { organisation })}
    </Text>
  );
}
