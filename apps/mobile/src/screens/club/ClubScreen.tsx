import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ClubScreen() {
  return <Screen header={<ScreenHeader title="Club" />}>{null}</Screen>;
}
