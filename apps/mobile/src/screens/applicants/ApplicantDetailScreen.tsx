import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ApplicantDetailScreen() {
  return <Screen header={<ScreenHeader title="ApplicantDetail" />}>{null}</Screen>;
}
