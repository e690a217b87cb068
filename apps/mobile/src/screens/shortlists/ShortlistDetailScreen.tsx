import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ShortlistDetailScreen() {
  return <Screen header={<ScreenHeader title="ShortlistDetail" />}>{null}</Screen>;
}
