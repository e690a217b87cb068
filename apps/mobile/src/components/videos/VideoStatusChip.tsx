import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

const CHIP_STYLES = {
  ready: { tone: 'success', icon: CircleCheck },
  featured: { tone: 'tertiary', icon: Star },
  processing: { tone: 'info', icon: Clock },
  incomplete: { tone: 'warning', icon: TriangleAlert },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

export function VideoStatusChip({ status }: { status: keyof typeof CHIP_STYLES }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`videos.status.${status}`)} {...CHIP_STYLES[status]} />;
}
