import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function PlayerDetailScreen() {
  return <Screen header={<ScreenHeader title="PlayerDetail" />}>{null}</Screen>;
}
