import type { Opportunity } from '@lucarne/contracts';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClosingPrompt } from '@/components/applicants/ClosingPrompt';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';

import { ApplicantFigures } from './ApplicantFigures';
import { useCloseOpportunity } from './useCloseOpportunity';

/** The applicant counts and the actions that only the opportunity's club sees. */
export function OwnerPanel({ opportunity: { id, status } }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeOpportunity = useCloseOpportunity();
  const { currentData: clubOpportunity } = useGetClubOpportunityQuery(id);

  return (
    <View className="gap-2">
      {clubOpportunity && (
        <View className="border border-border bg-surface">
          <ApplicantFigures opportunity={clubOpportunity} />
        </View>
      )}
      {clubOpportunity && (
        <ClosingPrompt opportunity={clubOpportunity} noticeHidden={status === 'open'} />
      )}
      {status === 'open' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.actions.edit')}
            className="max-w-full grow"
            onPress={() => navigation.navigate('OpportunityEditor', { opportunityId: id })}
          />
          <Button
            variant="secondary"
            icon={Lock}
            label={t('opportunities.close.action')}
            className="max-w-full grow"
            onPress={() => closeOpportunity(id)}
          />
        </View>
      )}
    </View>
  );
}
