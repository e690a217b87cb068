import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function OpportunityEditorScreen() {
  return <Screen header={<ScreenHeader title="OpportunityEditor" />}>{null}</Screen>;
}
