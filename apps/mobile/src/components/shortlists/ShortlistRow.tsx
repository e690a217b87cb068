import type { Shortlist } from '@lucarne/contracts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxLabel } from '@/components/outbox/OutboxStatus';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectShortlistStatus } from '@/services/shortlists/ownShortlists';
import { useAppSelector } from '@/store/hooks';

export const ShortlistRow = memo(function ShortlistRow({ shortlist }: { shortlist: Shortlist }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsentStatus = useAppSelector((state) => selectShortlistStatus(state, shortlist.id));

  return (
    <Card
      className="flex-row items-center p-3"
      onPress={() => navigation.navigate('ShortlistDetail', { shortlistId: shortlist.id })}
    >
      <View className="h-12 w-12 items-center justify-center border border-border bg-background">
        <Icon icon={Bookmark} color="primary" />
      </View>
      <View className="flex-1">
        <Text variant="heading">{shortlist.name}</Text>
        <Text color="foreground-secondary">
          {t('shortlists.playerCount', { count: shortlist.itemCount })}
        </Text>
        <OutboxLabel status={unsentStatus} />
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
});
