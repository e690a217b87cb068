import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function OpportunitiesScreen() {
  return <Screen header={<ScreenHeader title="Opportunities" />}>{null}</Screen>;
}
