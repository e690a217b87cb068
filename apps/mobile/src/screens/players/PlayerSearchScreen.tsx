import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function PlayerSearchScreen() {
  return <Screen header={<ScreenHeader title="PlayerSearch" />}>{null}</Screen>;
}
