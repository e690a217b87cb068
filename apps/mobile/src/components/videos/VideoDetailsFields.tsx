import {
  MAX_VIDEO_DESCRIPTION_LENGTH,
  MAX_VIDEO_TITLE_LENGTH,
  type VideoDetailsInput,
  type videoDetailsInputSchema,
} from '@lucarne/contracts';
import dayjs from 'dayjs';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormDateField } from '@/components/form/FormDateField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';

type FormValues = z.input<typeof videoDetailsInputSchema>;

export function createFormValues(details: Partial<VideoDetailsInput>): FormValues {
  return {
    title: details.title ?? '',
    shirtNumber: String(details.shirtNumber ?? ''),
    description: details.description ?? '',
    matchDate: details.matchDate ?? null,
  };
}

export function VideoDetailsFields({
  control,
}: {
  control: Control<FormValues, unknown, VideoDetailsInput>;
}) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('videos.details.title')}
        placeholder={t('videos.details.titlePlaceholder')}
        characterLimit={MAX_VIDEO_TITLE_LENGTH}
      />
      <FormNumberField
        optional
        control={control}
        name="shirtNumber"
        label={t('videos.details.shirtNumber')}
        hint={t('videos.details.shirtNumberHint')}
      />
      <FormTextField
        optional
        multiline
        control={control}
        name="description"
        label={t('videos.details.description')}
        placeholder={t('videos.details.descriptionPlaceholder')}
        characterLimit={MAX_VIDEO_DESCRIPTION_LENGTH}
      />
      <FormDateField
        optional
        control={control}
        name="matchDate"
        label={t('videos.details.matchDate')}
        maximumDate={dayjs().format('YYYY-MM-DD')}
      />
    </>
  );
}
