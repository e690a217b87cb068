import { formatCountries, formatLocation, type Professional } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextSection } from '@/components/ui/TextSection';
import { OrganisationText } from '@/components/verification/OrganisationText';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useAccount } from '@/context/AccountContext';
import { useLanguage } from '@/i18n/useLanguage';

import { ConnectButton } from './ConnectButton';

export function ProfessionalProfile({ professional }: { professional: Professional }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const { id, displayName, role, isVerified, country, regions, bio } = professional;

  return (
    <>
      <Card className="flex-row">
        <Avatar name={displayName} uri={professional.photoUrl} size={64} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="subtitle" className="text-left">
            {displayName}
          </Text>
          <VerificationLabel userRole={role} isVerified={isVerified} />
          <OrganisationText user={professional} />
          <View className="flex-row items-center gap-1.5">
            <Flag decorative country={country} size={16} />
            <Text color="foreground-secondary" className="shrink">
              {formatLocation(professional, language)}
            </Text>
          </View>
        </View>
      </Card>
      {!isVerified && <Notice tone="warning" message={t('verification.notChecked')} />}
      <ConnectButton userId={id} variant="primary" />
      <TextSection title={t('network.professional.bio')} text={bio} />
      {professional.hasSafetyWarning && <SafetyWarning targetType="user" targetId={id} />}
      <TextSection
        title={t('network.professional.regions')}
        text={formatCountries(regions, language, regions.length)}
      />
      {account.role === 'player' && <Notice message={t('network.professional.neverPay')} />}
    </>
  );
}
