import { MAX_VIDEO_SIZE_BYTES } from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device/DeviceContext';
import { getSourceUri } from '@/services/videos/drafts/clips';
import type { VideoDraft } from '@/services/videos/drafts/videoDraftSlice';

import { Filmstrip } from './Filmstrip';
import { useFrame, useFrameLoader } from './frameImages';
import { MarkerStage } from './MarkerStage';
import { MomentList } from './MomentList';
import { MomentTools } from './MomentTools';
import { ReelFooter } from './ReelFooter';
import { TransportControls } from './TransportControls';
import { UnusableSource } from './UnusableSource';
import { useClipPreparation } from './useClipPreparation';
import { useCutter } from './useCutter';
import { useMomentEditing } from './useMomentEditing';
import { usePlayback } from './usePlayback';

/** As high as the list and the tools that replace it, so that the picture does not move. */
function Instructions() {
  const { t } = useTranslation();
  return (
    <View className="min-h-[124px] justify-center gap-2 px-4 py-2">
      {(['find', 'keep', 'mark'] as const).map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <Text
            variant="label"
            color="primary"
            className="min-w-6 bg-primary-tint py-1 text-center"
          >
            {index + 1}
          </Text>
          <Text className="flex-1">{t(`moments.instructions.${step}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function MomentEditor({ draft, header }: { draft: VideoDraft; header: ReactNode }) {
  const { t } = useTranslation();
  const { source, moments } = draft;
  const uri = getSourceUri(useDevice(), source);
  const playback = usePlayback(uri, {
    durationSec: source.durationSec,
    initialPositionMs: draft.positionMs,
  });
  const editing = useMomentEditing(moments, playback);
  const frameLoader = useFrameLoader(uri);
  const firstFrame = useFrame(frameLoader, 0);
  const { cutter, unsupportedReason } = useCutter(uri, source.sizeBytes);
  const { progress, startPreparation, cancelPreparation } = useClipPreparation(cutter);

  const progressFooter = progress !== undefined && (
    <>
      <ProgressBar label={t('moments.preparing')} progress={progress} />
      <Button
        label={t('common.actions.cancel')}
        variant="secondary"
        className="self-start"
        onPress={cancelPreparation}
      />
    </>
  );

  if (playback.hasFailed || (unsupportedReason && source.sizeBytes > MAX_VIDEO_SIZE_BYTES)) {
    return (
      <ScrollScreen header={header} footer={progressFooter}>
        <UnusableSource
          source={source}
          reason={unsupportedReason ?? 'unplayable'}
          onSendWhole={startPreparation}
        />
      </ScrollScreen>
    );
  }

  const footer = progressFooter || (
    <ReelFooter
      source={source}
      editing={editing}
      cutter={cutter}
      unsupportedReason={unsupportedReason}
      onNext={() => {
        playback.pause();
        void startPreparation();
      }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        aria-hidden={progress !== undefined}
        className={progress === undefined ? '' : 'pointer-events-none opacity-40'}
        contentContainerClassName="grow"
        alwaysBounceVertical={false}
      >
        <MarkerStage
          playback={playback}
          editing={editing}
          aspectRatio={(cutter ?? firstFrame)?.aspectRatio}
        />
        <View className="border-b border-border bg-surface pt-1">
          <Filmstrip playback={playback} editing={editing} frameLoader={frameLoader} />
          <TransportControls playback={playback} moments={moments} />
        </View>
        {moments.length === 0 ? (
          <Instructions />
        ) : (
          <>
            <MomentList playback={playback} editing={editing} frameLoader={frameLoader} />
            <MomentTools editing={editing} positionMs={playback.positionMs} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
