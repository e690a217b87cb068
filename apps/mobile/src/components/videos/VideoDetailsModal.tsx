import { type VideoDetailsInput, videoDetailsInputSchema } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { useGuardedClose } from '@/components/form/useGuardedClose';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { updateVideoDetails } from '@/services/videos/ownVideoActions';
import { useAppDispatch } from '@/store/hooks';

import { createFormValues, VideoDetailsFields } from './VideoDetailsFields';

interface VideoDetailsModalProps {
  visible: boolean;
  video: VideoDetailsInput & { id: string };
  onClose: () => void;
}

export function VideoDetailsModal({ visible, video, onClose }: VideoDetailsModalProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(videoDetailsInputSchema, { values: createFormValues(video) });
  const { isDirty, isSubmitting } = form.formState;
  const requestClose = useGuardedClose({ isDirty, isSubmitting }, onClose);

  const submitForm = form.handleSubmit(async (details) => {
    await dispatch(updateVideoDetails(video, details));
    onClose();
  });

  return (
    <FullScreenModal
      visible={visible}
      title={t('videos.manager.edit')}
      onClose={requestClose}
      onClosed={() => form.reset()}
    >
      <FormScreen
        footer={
          <Button label={t('common.actions.save')} busy={isSubmitting} onPress={submitForm} />
        }
      >
        <VideoDetailsFields control={form.control} />
      </FormScreen>
    </FullScreenModal>
  );
}
