import {
  calculateReelDurationMs,
  findVideoLimitViolation,
  MAX_REEL_DURATION_MS,
  MAX_VIDEO_DURATION_SEC,
  MAX_VIDEO_SIZE_BYTES,
} from '@lucarne/contracts';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { VideoSource } from '@/services/videos/drafts/videoDraftSlice';
import { formatDuration } from '@/utils/format';

import { type CutterState, useCutSizeBytes } from './useCutter';
import type { MomentEditing } from './useMomentEditing';

interface ReelFooterProps extends CutterState {
  source: VideoSource;
  editing: MomentEditing;
  onNext: () => void;
}

function findReelViolation(durationMs: number, sizeBytes: number) {
  if (durationMs > MAX_REEL_DURATION_MS) return 'tooLong';
  return sizeBytes > MAX_VIDEO_SIZE_BYTES ? 'tooLarge' : null;
}

/** The duration and upload size of the result, and the editor's two main actions. */
export function ReelFooter({
  source,
  editing,
  cutter,
  unsupportedReason,
  onNext,
}: ReelFooterProps) {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const { moments, canKeepMoment } = editing;
  const cutSizeBytes = useCutSizeBytes(cutter, moments);

  const isWholeVideo = moments.length === 0 && findVideoLimitViolation(source) === null;
  const reelDurationMs = calculateReelDurationMs(moments);
  const durationSec = isWholeVideo ? (source.durationSec ?? 0) : reelDurationMs / 1000;
  const sizeBytes = isWholeVideo || unsupportedReason ? source.sizeBytes : cutSizeBytes;
  const violation = findReelViolation(reelDurationMs, sizeBytes);
  const isReelReady = moments.length > 0 && !violation && Boolean(cutter ?? unsupportedReason);

  return (
    <>
      <View accessible role="status" className="flex-row flex-wrap justify-between gap-x-3">
        <Text color="foreground-secondary">
          {isWholeVideo ? t('moments.wholeVideo') : t('moments.count', { count: moments.length })}
        </Text>
        <Text variant="strong" color={violation ? 'error' : 'foreground'}>
          {`${formatDuration(durationSec)} / ${formatDuration(MAX_VIDEO_DURATION_SEC)} · ${formatMegabytes(sizeBytes)}`}
        </Text>
      </View>
      {violation && (
        <Text role="alert" variant="caption" color="error">
          {t(`moments.${violation}`)}
        </Text>
      )}
      {unsupportedReason && !violation && (
        <Text variant="caption" color="warning">
          {t('moments.sentWhole', { size: formatMegabytes(sizeBytes) })}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('moments.keep')}
          icon={Scissors}
          variant={canKeepMoment ? 'primary' : 'secondary'}
          disabled={!canKeepMoment}
          className="flex-1 px-2"
          onPress={editing.keepMoment}
        />
        <Button
          label={t('moments.next')}
          variant={canKeepMoment || !isReelReady ? 'secondary' : 'primary'}
          disabled={!isWholeVideo && !isReelReady}
          className="min-w-24"
          onPress={onNext}
        />
      </View>
    </>
  );
}
