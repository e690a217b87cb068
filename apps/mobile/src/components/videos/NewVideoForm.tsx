import { videoDetailsInputSchema } from '@lucarne/contracts';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { queueVideoDraft, updateVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import type { Clip, VideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { findLatestVideo } from '@/services/videos/ownVideos';
import { selectPauseReason } from '@/services/videos/uploads/uploadWrite';
import { selectIsCellular } from '@/store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ClipPreview } from './ClipPreview';
import { LeaveDraftMenu } from './LeaveDraftMenu';
import { useOwnVideos } from './useOwnVideos';
import { createFormValues, VideoDetailsFields } from './VideoDetailsFields';
import { WifiOnlySwitch } from './WifiOnlySwitch';

interface NewVideoFormProps {
  draft: VideoDraft;
  clip: Clip;
  header: ReactNode;
}

/** Shows the clip and the size of its upload, and queues it with its details. */
export function NewVideoForm({ draft, clip, header }: NewVideoFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const size = useFormatters().formatMegabytes(clip.sizeBytes);
  const pauseReason = useAppSelector(selectPauseReason);
  const isCellular = useAppSelector(selectIsCellular);
  const previousVideo = findLatestVideo(useOwnVideos().videos);
  const form = useZodForm(videoDetailsInputSchema, {
    defaultValues: draft.formValues ?? createFormValues({ ...previousVideo, title: '' }),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void dispatch(updateVideoDraft({ formValues: { ...values } })),
      }),
    [dispatch, form],
  );

  const submitForm = form.handleSubmit((details) => {
    navigation.popTo('VideoManager');
    return dispatch(queueVideoDraft(details));
  });

  const footer = (
    <>
      <Text variant="caption" color="foreground-secondary" className="text-center">
        {t(`videos.details.network.${pauseReason ?? (isCellular ? 'cellular' : 'wifi')}`)}
      </Text>
      <Button
        label={t(`videos.details.${pauseReason ? 'uploadLater' : 'upload'}`, { size })}
        busy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <View className="gap-2">
        <ClipPreview clip={clip} />
        <Button
          label={t(clip.segments ? 'moments.edit' : 'moments.choose')}
          variant="secondary"
          icon={Scissors}
          onPress={() => navigation.popTo('MomentEditor')}
        />
        {isCellular && <WifiOnlySwitch />}
      </View>
      <VideoDetailsFields control={form.control} />
      <LeaveDraftMenu draft={draft} />
    </FormScreen>
  );
}
