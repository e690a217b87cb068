import { MAX_OPEN_OPPORTUNITIES } from '@lucarne/contracts';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StripedHeader } from '@/components/ui/StripedHeader';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountContext';

import { VerificationLabel } from './VerificationLabel';

const BENEFITS_BY_ROLE = {
  club: ['label', 'minors', 'opportunities', 'search'],
  scout: ['label', 'minors', 'search'],
  agent: ['label', 'search'],
  player: [],
} as const;

/** The account's current label, and what verification gives its role. */
export function VerificationBenefits({ isVerified }: { isVerified: boolean }) {
  const { t } = useTranslation();
  const { role } = useAccount();

  return (
    <StripedHeader>
      <View className="gap-2.5 p-4">
        <VerificationLabel variant="chip" isVerified={isVerified} />
        <Text role="heading" variant="name" color="pitch-foreground">
          {t(isVerified ? 'verification.verifiedTitle' : 'verification.unverifiedTitle')}
        </Text>
        {BENEFITS_BY_ROLE[role].map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon icon={Check} color="pitch-accent" size={18} />
            <Text color="pitch-foreground" className="flex-1">
              {t(`verification.benefits.${benefit}`, MAX_OPEN_OPPORTUNITIES)}
            </Text>
          </View>
        ))}
      </View>
    </StripedHeader>
  );
}
