import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGuardedClose } from '@/components/form/useGuardedClose';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import type { SearchFilters } from '@/utils/searchFilters';

import { EMPTY_FORM_VALUES, filterFormSchema } from './filterForm';

interface FilterModalProps {
  visible: boolean;
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Edits a copy of `filters`, so that a whole set of changes costs one request. */
export function FilterModal({ visible, filters, onApply, onClose, children }: FilterModalProps) {
  const { t } = useTranslation();
  const form = useZodForm(filterFormSchema, { defaultValues: EMPTY_FORM_VALUES });
  const closeWhenConfirmed = useGuardedClose(form.formState, onClose);

  const resetForm = useEffectEvent(() => form.reset({ ...EMPTY_FORM_VALUES, ...filters }));
  useEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t('filters.reset')}
        onPress={() => form.reset(EMPTY_FORM_VALUES, { keepDefaultValues: true })}
      />
      <Button
        label={t('filters.apply')}
        className="flex-1"
        onPress={form.handleSubmit((nextFilters) => onApply(nextFilters))}
      />
    </View>
  );

  return (
    <FullScreenModal visible={visible} title={t('filters.title')} onClose={closeWhenConfirmed}>
      <FormProvider {...form}>
        <FormScreen footer={footer}>{children}</FormScreen>
      </FormProvider>
    </FullScreenModal>
  );
}
