import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ClubOpportunitiesScreen() {
  return <Screen header={<ScreenHeader title="ClubOpportunities" />}>{null}</Screen>;
}
