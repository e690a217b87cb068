import type { Opportunity } from '@lucarne/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { OpportunityStatusChip } from '../OpportunityStatusChip';
import { EventFacts } from './EventFacts';

const LONG_TITLE_LENGTH = 50;

export function OpportunityHeader({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { club, title, type, isCancelled } = opportunity;

  return (
    <View className="border border-t-[3px] border-border border-t-primary bg-surface">
      <View className="gap-1 px-4 pb-1 pt-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="primary" className="font-semibold uppercase">
            {t(`football.opportunityTypes.${type}`)}
          </Text>
          {!isCancelled && <OpportunityStatusChip opportunity={opportunity} />}
        </View>
        <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'name'}>
          {title}
        </Text>
      </View>
      <Pressable
        role="button"
        accessibilityHint={t('opportunities.detail.viewClub')}
        className="flex-row items-center gap-3 border-b border-border px-4 py-3 active:bg-foreground/10"
        onPress={() => navigation.navigate('ClubPage', { clubId: club.id })}
      >
        <Avatar variant="logo" name={club.name} uri={club.logoUrl} size={40} />
        <View className="flex-1">
          <Text variant="strong">{club.name}</Text>
          <VerificationLabel userRole="club" isVerified={club.isVerified} />
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
      <EventFacts opportunity={opportunity} />
    </View>
  );
}
