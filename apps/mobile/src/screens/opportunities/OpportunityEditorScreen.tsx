import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OpportunityEditor } from '@/components/opportunities/editor/OpportunityEditor';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetOwnClubQuery } from '@/services/club/clubApi';
import { useGetOpportunityQuery } from '@/services/opportunities/opportunitiesApi';

export function OpportunityEditorScreen({ route }: StackScreenProps<'OpportunityEditor'>) {
  const { t } = useTranslation();
  const { opportunityId, isCopy } = route.params ?? {};
  const clubQuery = useGetOwnClubQuery();
  const opportunityQuery = useGetOpportunityQuery(opportunityId ?? skipToken);
  const club = clubQuery.currentData;
  const opportunity = opportunityQuery.currentData;
  const title = t(
    opportunityId && !isCopy ? 'opportunities.editor.editTitle' : 'opportunities.create',
  );

  if (club === undefined) {
    return <QueryScreen header={<ScreenHeader title={title} />} query={clubQuery} />;
  }
  if (opportunityId !== undefined && opportunity === undefined) {
    return <QueryScreen header={<ScreenHeader title={title} />} query={opportunityQuery} />;
  }
  return (
    <OpportunityEditor
      title={title}
      club={club}
      opportunity={isCopy ? undefined : opportunity}
      template={isCopy ? opportunity : undefined}
    />
  );
}
