import type { Opportunity } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ApplyFooter } from '@/components/opportunities/detail/ApplyFooter';
import { CriteriaSection } from '@/components/opportunities/detail/CriteriaSection';
import { NoFeeNotice } from '@/components/opportunities/detail/NoFeeNotice';
import { OpportunityHeader } from '@/components/opportunities/detail/OpportunityHeader';
import { OpportunitySafetyMenu } from '@/components/opportunities/detail/OpportunitySafetyMenu';
import { OpportunityMenu } from '@/components/opportunities/owner/OpportunityMenu';
import { OwnerPanel } from '@/components/opportunities/owner/OwnerPanel';
import { usePlayerProfileQuery } from '@/components/opportunities/usePlayerProfileQuery';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextSection } from '@/components/ui/TextSection';
import { useAccount } from '@/context/AccountContext';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetOwnClubQuery } from '@/services/club/clubApi';
import { useGetOpportunityQuery } from '@/services/opportunities/opportunitiesApi';

export function OpportunityDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OpportunityDetail'>) {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { opportunityId } = route.params;
  const query = useGetOpportunityQuery(opportunityId);
  const { data: profile } = usePlayerProfileQuery();
  const { data: ownClub } = useGetOwnClubQuery(undefined, { skip: role !== 'club' });
  const isOwner = ownClub !== undefined && ownClub.id === query.currentData?.clubId;

  function renderFooter(opportunity: Opportunity) {
    if (role === 'player') return <ApplyFooter opportunity={opportunity} />;
    return (
      isOwner && (
        <Button
          label={t('opportunities.owner.viewApplicants')}
          onPress={() => navigation.navigate('OpportunityApplicants', { opportunityId })}
        />
      )
    );
  }

  const Menu = isOwner ? OpportunityMenu : OpportunitySafetyMenu;
  const actions = query.currentData && <Menu opportunity={query.currentData} />;

  return (
    <QueryScreen
      header={<ScreenHeader title={t('opportunities.detail.title')} actions={actions} />}
      query={query}
      renderFooter={renderFooter}
    >
      {(opportunity) => (
        <>
          {opportunity.cancellationReason !== null && (
            <Notice
              tone="error"
              title={t('opportunities.cancel.success')}
              message={opportunity.cancellationReason}
            />
          )}
          <OpportunityHeader opportunity={opportunity} />
          {isOwner && <OwnerPanel opportunity={opportunity} />}
          <CriteriaSection opportunity={opportunity} profile={profile} />
          <TextSection
            title={t('opportunities.fields.description')}
            text={opportunity.description}
          />
          <TextSection
            title={t('opportunities.fields.requirements')}
            text={opportunity.requirements}
          />
          {role === 'player' && <NoFeeNotice opportunityId={opportunity.id} />}
        </>
      )}
    </QueryScreen>
  );
}
