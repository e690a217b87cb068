import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ClubEditorScreen() {
  return <Screen header={<ScreenHeader title="ClubEditor" />}>{null}</Screen>;
}
