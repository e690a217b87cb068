import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function NotificationsScreen() {
  return <Screen header={<ScreenHeader title="Notifications" />}>{null}</Screen>;
}
