import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function VideoManagerScreen() {
  return <Screen header={<ScreenHeader title="VideoManager" />}>{null}</Screen>;
}
