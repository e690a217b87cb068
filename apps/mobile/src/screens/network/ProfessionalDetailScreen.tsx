import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function ProfessionalDetailScreen() {
  return <Screen header={<ScreenHeader title="ProfessionalDetail" />}>{null}</Screen>;
}
