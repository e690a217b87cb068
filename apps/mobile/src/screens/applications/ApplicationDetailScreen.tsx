import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ApplicationDetailScreen() {
  return <Screen header={<ScreenHeader title="ApplicationDetail" />}>{null}</Screen>;
}
