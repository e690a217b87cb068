import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ProfileScreen() {
  return <Screen header={<ScreenHeader title="Profile" />}>{null}</Screen>;
}
