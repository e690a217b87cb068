import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function OpportunityApplicantsScreen() {
  return <Screen header={<ScreenHeader title="OpportunityApplicants" />}>{null}</Screen>;
}
