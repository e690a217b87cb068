import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

export function MediaGalleryScreen() {
  return <Screen header={<ScreenHeader title="MediaGallery" />}>{null}</Screen>;
}
