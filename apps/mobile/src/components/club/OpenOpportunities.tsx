import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { usePlayerProfileQuery } from '@/components/opportunities/usePlayerProfileQuery';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getPagedItems } from '@/services/http/pagedQuery';
import { useListOpportunitiesInfiniteQuery } from '@/services/opportunities/opportunitiesApi';

export function OpenOpportunities({
  clubId,
  emptyState,
}: {
  clubId: string;
  emptyState: ReactNode;
}) {
  const { t } = useTranslation();
  const query = useListOpportunitiesInfiniteQuery({ clubId });
  const { data: profile } = usePlayerProfileQuery();
  const cards = getPagedItems(query.currentData).map((opportunity) => (
    <OpportunityCard
      key={opportunity.id}
      variant="date"
      opportunity={opportunity}
      profile={profile}
    />
  ));

  return (
    <Section title={t('club.opportunities.title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={1} />}>
        {() => (cards.length > 0 ? cards : emptyState)}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('club.opportunities.showMore')}
          busy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
