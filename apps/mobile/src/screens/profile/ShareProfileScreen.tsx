import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ShareProfileScreen() {
  return <Screen header={<ScreenHeader title="ShareProfile" />}>{null}</Screen>;
}
