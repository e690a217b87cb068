import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ClubPageScreen() {
  return <Screen header={<ScreenHeader title="ClubPage" />}>{null}</Screen>;
}
