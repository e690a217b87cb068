import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ShortlistsScreen() {
  return <Screen header={<ScreenHeader title="Shortlists" />}>{null}</Screen>;
}
