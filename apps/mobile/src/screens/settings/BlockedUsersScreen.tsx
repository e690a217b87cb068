import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function BlockedUsersScreen() {
  return <Screen header={<ScreenHeader title="BlockedUsers" />}>{null}</Screen>;
}
