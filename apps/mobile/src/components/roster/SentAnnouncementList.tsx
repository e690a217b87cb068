import type { SentAnnouncement } from '@lucarne/contracts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/query/PagedList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useListSentAnnouncementsInfiniteQuery } from '@/services/roster/rosterApi';

function SentAnnouncementCard({ announcement }: { announcement: SentAnnouncement }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const recipients = announcement.isForEveryone
    ? t('roster.announcement.everyone')
    : t('roster.playerCount', { count: announcement.recipientCount });

  return (
    <Card className="gap-1">
      <Text variant="label" color="foreground-secondary">
        {recipients} · {formatDateTime(announcement.createdAt)}
      </Text>
      <Text selectable>{announcement.body}</Text>
    </Card>
  );
}

export function SentAnnouncementList({ opportunityId }: { opportunityId: string }) {
  const { t } = useTranslation();
  const query = useListSentAnnouncementsInfiniteQuery(opportunityId);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <SentAnnouncementCard announcement={item} />}
      emptyState={
        <EmptyState
          icon={Megaphone}
          title={t('roster.announcement.empty.title')}
          message={t('roster.announcement.empty.message')}
        />
      }
    />
  );
}
