import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function DirectoryScreen() {
  return <Screen header={<ScreenHeader title="Directory" />}>{null}</Screen>;
}
