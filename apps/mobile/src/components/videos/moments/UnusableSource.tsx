import { findVideoLimitViolation } from '@lucarne/contracts';
import type { UnsupportedReason } from '@lucarne/cutter';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useDiscardVideoDraft } from '@/components/videos/useDiscardVideoDraft';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { VideoSource } from '@/services/videos/drafts/videoDraftSlice';

interface UnusableSourceProps {
  source: VideoSource;
  reason: UnsupportedReason | 'unplayable';
  onSendWhole: () => void;
}

/** Names the reason why no moment can be chosen, and offers the whole video when it is allowed. */
export function UnusableSource({ source, reason, onSendWhole }: UnusableSourceProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const discardDraft = useDiscardVideoDraft();
  const size = useFormatters().formatMegabytes(source.sizeBytes);
  const violation = findVideoLimitViolation(source);
  const canSendWhole = violation === null && reason !== 'damaged';
  const advice =
    violation && reason !== 'damaged' ? t(`moments.unusable.${violation}`, { size }) : '';

  async function discardAndLeave() {
    if (await discardDraft()) navigation.popTo('VideoManager');
  }

  return (
    <EmptyState
      icon={VideoOff}
      tone="error"
      title={t('moments.unusable.title')}
      message={`${t(`moments.unusable.reasons.${reason}`)} ${advice}`.trim()}
      action={
        canSendWhole
          ? { label: t('moments.unusable.sendWhole', { size }), onPress: onSendWhole }
          : { label: t('moments.unusable.chooseAnother'), onPress: discardAndLeave }
      }
    />
  );
}
