import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function OpportunityDetailScreen() {
  return <Screen header={<ScreenHeader title="OpportunityDetail" />}>{null}</Screen>;
}
