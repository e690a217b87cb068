import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function AccountEditorScreen() {
  return <Screen header={<ScreenHeader title="AccountEditor" />}>{null}</Screen>;
}
