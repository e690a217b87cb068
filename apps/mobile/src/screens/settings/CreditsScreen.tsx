import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function CreditsScreen() {
  return <Screen header={<ScreenHeader title="Credits" />}>{null}</Screen>;
}
