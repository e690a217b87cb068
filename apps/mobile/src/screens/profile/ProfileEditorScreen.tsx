import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ProfileEditorScreen() {
  return <Screen header={<ScreenHeader title="ProfileEditor" />}>{null}</Screen>;
}
