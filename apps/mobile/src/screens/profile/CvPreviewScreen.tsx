import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function CvPreviewScreen() {
  return <Screen header={<ScreenHeader title="CvPreview" />}>{null}</Screen>;
}
