import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function NetworkScreen() {
  return <Screen header={<ScreenHeader title="Network" />}>{null}</Screen>;
}
