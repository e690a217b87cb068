import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function SharedProfileScreen() {
  return <Screen header={<ScreenHeader title="SharedProfile" />}>{null}</Screen>;
}
