import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function PersonalDataScreen() {
  return <Screen header={<ScreenHeader title="PersonalData" />}>{null}</Screen>;
}
