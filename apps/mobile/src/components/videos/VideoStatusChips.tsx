import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';
import type { OwnVideo } from '@/services/videos/ownVideos';

const CHIP_STYLES = {
  ready: { tone: 'success', icon: CircleCheck },
  processing: { tone: 'info', icon: Clock },
  incomplete: { tone: 'warning', icon: TriangleAlert },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

export function VideoStatusChips({ video, isFeatured }: { video: OwnVideo; isFeatured: boolean }) {
  const { t } = useTranslation();
  // An upload from this phone has a progress bar instead.
  if (video.status === 'uploading' && video.upload) return null;
  const status = video.status === 'uploading' ? 'incomplete' : video.status;

  return (
    <View aria-live="polite" className="mt-1 flex-row flex-wrap gap-1.5">
      <StatusChip label={t(`videos.status.${status}`)} {...CHIP_STYLES[status]} />
      {isFeatured && <StatusChip label={t('videos.status.featured')} icon={Star} />}
    </View>
  );
}
