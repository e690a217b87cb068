import {
  MAX_VIDEO_DESCRIPTION_LENGTH,
  MAX_VIDEO_TITLE_LENGTH,
  type VideoDetailsInput,
  videoDetailsInputSchema,
} from '@lucarne/contracts';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/form/FormDateField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';
import { useGuardedClose } from '@/components/form/useGuardedClose';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { Notice } from '@/components/ui/Notice';
import type { ModalProps } from '@/components/ui/overlay/ThemedModal';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isApiError } from '@/services/http/apiError';

function createFormValues(details: VideoDetailsInput | undefined) {
  return {
    title: details?.title ?? '',
    shirtNumber: String(details?.shirtNumber ?? ''),
    description: details?.description ?? '',
    matchDate: details?.matchDate ?? null,
  };
}

interface VideoDetailsModalProps extends ModalProps {
  details?: VideoDetailsInput;
  submitLabel: string;
  /** Asks before closing even when no field has changed. */
  hasUnsavedVideo?: boolean;
  /** The modal closes when this resolves. It rejects with an `ApiError` or a file error. */
  onSubmit: (details: VideoDetailsInput) => Promise<void>;
}

/** `children` are shown above the fields. */
export function VideoDetailsModal({
  details,
  submitLabel,
  hasUnsavedVideo = false,
  onSubmit,
  onClose,
  onClosed,
  children,
  ...modalProps
}: VideoDetailsModalProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useZodForm(videoDetailsInputSchema, { values: createFormValues(details) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const closeWhenConfirmed = useGuardedClose(
    { isDirty: isDirty || hasUnsavedVideo, isSubmitting },
    onClose,
  );

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await onSubmit(input);
      onClose();
    } catch (error) {
      const message = isApiError(error) ? getErrorMessage(error) : t('videos.details.storageError');
      form.setError('root', { message });
    }
  });

  function handleClosed() {
    form.reset();
    onClosed?.();
  }

  const footer = (
    <>
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <Button label={submitLabel} busy={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FullScreenModal {...modalProps} onClose={closeWhenConfirmed} onClosed={handleClosed}>
      <FormScreen footer={footer}>
        {children}
        <FormTextField
          control={form.control}
          name="title"
          label={t('videos.details.title')}
          placeholder={t('videos.details.titlePlaceholder')}
          characterLimit={MAX_VIDEO_TITLE_LENGTH}
        />
        <FormNumberField
          optional
          control={form.control}
          name="shirtNumber"
          label={t('videos.details.shirtNumber')}
          hint={t('videos.details.shirtNumberHint')}
        />
        <FormTextField
          optional
          multiline
          control={form.control}
          name="description"
          label={t('videos.details.description')}
          placeholder={t('videos.details.descriptionPlaceholder')}
          characterLimit={MAX_VIDEO_DESCRIPTION_LENGTH}
        />
        <FormDateField
          optional
          control={form.control}
          name="matchDate"
          label={t('videos.details.matchDate')}
          maximumDate={dayjs().format('YYYY-MM-DD')}
        />
      </FormScreen>
    </FullScreenModal>
  );
}
