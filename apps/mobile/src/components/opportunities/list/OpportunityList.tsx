import type { OpportunitySummary } from '@lucarne/contracts';
import upperFirst from 'lodash/upperFirst';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { type PagedQueryResult, PagedRowList } from '@/components/query/PagedList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getPagedItems } from '@/services/http/pagedQuery';

import { OpportunityCard } from '../OpportunityCard';
import { usePlayerProfileQuery } from '../usePlayerProfileQuery';
import { createOpportunityRows, type OpportunityRow } from './opportunityRows';
import { useNewOpportunityCheck } from './useNewOpportunityCheck';

// FlashList draws a sticky heading outside the content's padding, so each row has its own margins.
const CONTENT_STYLE = { paddingBottom: 4 };

function DateHeading({ date }: { date: string }) {
  const { formatDate } = useFormatters();

  return (
    <View className="flex-row items-center gap-2 bg-background px-4 py-2.5">
      <Icon icon={CalendarDays} color="primary" size={16} />
      <Text role="heading" variant="strong" className="flex-1">
        {upperFirst(formatDate(date, 'full'))}
      </Text>
    </View>
  );
}

interface OpportunityListProps {
  query: PagedQueryResult<OpportunitySummary>;
  emptyState: ReactElement;
}

export function OpportunityList({ query, emptyState }: OpportunityListProps) {
  const { data: profile } = usePlayerProfileQuery();
  const { currentData } = query;
  const opportunities = useMemo(() => getPagedItems(currentData), [currentData]);
  const { rows, headingIndices } = useMemo(
    () => createOpportunityRows(opportunities),
    [opportunities],
  );
  const isNew = useNewOpportunityCheck(opportunities);

  function renderRow({ item }: { item: OpportunityRow }) {
    if (item.type === 'heading') return <DateHeading date={item.date} />;
    return (
      <View className="px-4 pb-3">
        <OpportunityCard
          opportunity={item.opportunity}
          profile={profile}
          isNew={isNew(item.opportunity)}
        />
      </View>
    );
  }

  return (
    <PagedRowList
      query={query}
      rows={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      stickyHeaderIndices={headingIndices}
      ItemSeparatorComponent={null}
      emptyState={emptyState}
      {...(rows.length > 0 && { contentContainerStyle: CONTENT_STYLE })}
    />
  );
}
