import type { Opportunity } from '@lucarne/contracts';
import { View } from 'react-native';

import { ClosingPrompt } from '@/components/applicants/ClosingPrompt';
import { RosterButton } from '@/components/roster/RosterButton';
import { Button } from '@/components/ui/Button';
import { useGetClubOpportunityQuery } from '@/services/opportunities/opportunitiesApi';

import { ApplicantStatistics } from './ApplicantStatistics';
import { useOpportunityActions } from './useOpportunityActions';

const BUTTON_COUNT = 2;

/** The applicant counts and the actions that only the opportunity's club sees. */
export function OwnerPanel({ opportunity }: { opportunity: Opportunity }) {
  const { id, status } = opportunity;
  const actions = useOpportunityActions(opportunity);
  const { currentData: clubOpportunity } = useGetClubOpportunityQuery(id);

  return (
    <View className="gap-2">
      {clubOpportunity && (
        <View className="border border-border bg-surface">
          <ApplicantStatistics opportunity={clubOpportunity} />
        </View>
      )}
      {clubOpportunity && (
        <ClosingPrompt opportunity={clubOpportunity} noticeHidden={status === 'open'} />
      )}
      {clubOpportunity && <RosterButton opportunity={clubOpportunity} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.slice(0, BUTTON_COUNT).map(({ label, icon, onPress }) => (
          <Button
            key={label}
            variant="secondary"
            icon={icon}
            label={label}
            className="max-w-full grow"
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}
