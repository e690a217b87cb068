import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function VideoRecorderScreen() {
  return <Screen header={<ScreenHeader title="VideoRecorder" />}>{null}</Screen>;
}
