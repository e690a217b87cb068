import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function MessageThreadScreen() {
  return <Screen header={<ScreenHeader title="MessageThread" />}>{null}</Screen>;
}
