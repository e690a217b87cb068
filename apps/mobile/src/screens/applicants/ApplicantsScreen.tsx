import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ApplicantsScreen() {
  return <Screen header={<ScreenHeader title="Applicants" />}>{null}</Screen>;
}
