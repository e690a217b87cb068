import type { UserSummary } from '@lucarne/contracts';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { OrganisationText } from '@/components/verification/OrganisationText';
import { VerificationLabel } from '@/components/verification/VerificationLabel';

/** The picture, name and role of a user, for a row. `children` are further lines of text. */
export function UserOverview({ user, children }: PropsWithChildren<{ user: UserSummary }>) {
  const { t } = useTranslation();

  return (
    <View className="flex-1 flex-row gap-3">
      <Avatar
        name={user.displayName}
        uri={user.photoUrl}
        variant={user.role === 'club' ? 'logo' : 'square'}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={3} className="text-left">
          {user.displayName}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Flag country={user.country} size={16} />
          {user.role === 'player' ? (
            <Text color="foreground-secondary">{t('football.roles.player')}</Text>
          ) : (
            <VerificationLabel userRole={user.role} isVerified={user.isVerified} />
          )}
        </View>
        <OrganisationText user={user} />
        {children}
      </View>
    </View>
  );
}
