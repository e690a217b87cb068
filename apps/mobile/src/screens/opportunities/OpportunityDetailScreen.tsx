import type { Opportunity } from '@lucarne/contracts';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { CancellationNotice } from '@/components/opportunities/CancellationNotice';
import { ApplyFooter } from '@/components/opportunities/detail/ApplyFooter';
import { CriteriaSection } from '@/components/opportunities/detail/CriteriaSection';
import { NoFeeNotice } from '@/components/opportunities/detail/NoFeeNotice';
import { OpportunityHeader } from '@/components/opportunities/detail/OpportunityHeader';
import { OpportunitySafetyMenu } from '@/components/opportunities/detail/OpportunitySafetyMenu';
import { OpportunityMenu } from '@/components/opportunities/owner/OpportunityMenu';
import { OwnerPanel } from '@/components/opportunities/owner/OwnerPanel';
import { usePlayerProfileQuery } from '@/components/opportunities/usePlayerProfileQuery';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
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
  const actions = query.currentData && (
    <>
      {query.currentData.shareUrl !== null && (
        <IconButton
          icon={Share2}
          label={t('opportunities.share.title')}
          onPress={() => navigation.navigate('ShareOpportunity', { opportunityId })}
        />
      )}
      <Menu opportunity={query.currentData} />
    </>
  );

  return (
    <QueryScreen
      header={<ScreenHeader title={t('opportunities.detail.title')} actions={actions} />}
      query={query}
      renderFooter={renderFooter}
    >
      {(opportunity) => (
        <>
          {opportunity.isCancelled && (
            <CancellationNotice reason={opportunity.cancellationReason} />
          )}
          {opportunity.hasSafetyWarning && (
            <SafetyWarning targetType="opportunity" targetId={opportunity.id} />
          )}
          {opportunity.isInvited &&
            opportunity.status === 'open' &&
            opportunity.application === null && (
              <Notice
                tone="success"
                icon={MailPlus}
                message={t('opportunities.detail.invited', { clubName: opportunity.club.name })}
              />
            )}
          <OpportunityHeader opportunity={opportunity} />
          {isOwner && <OwnerPanel opportunity={opportunity} />}
          <CriteriaSection opportunity={opportunity} profile={profile} />
          {role === 'player' && <NoFeeNotice opportunityId={opportunity.id} />}
          <TextSection
            title={t('opportunities.fields.description')}
            text={opportunity.description}
          />
          <TextSection
            title={t('opportunities.fields.requirements')}
            text={opportunity.requirements}
          />
        </>
      )}
    </QueryScreen>
  );
}
