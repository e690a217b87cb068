import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ApplicationsScreen() {
  return <Screen header={<ScreenHeader title="Applications" />}>{null}</Screen>;
}
