import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ProProfileEditorScreen() {
  return <Screen header={<ScreenHeader title="ProProfileEditor" />}>{null}</Screen>;
}
