import { Fragment, useEffect, useEffectEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import type { SearchFilters } from '@/utils/searchFilters';

import { filterFormSchema } from './filterForm';
import {
  type FilterContext,
  type FilterDefinition,
  type FilterLayout,
  listFilterNames,
} from './filterKinds';
import { MoreFilters } from './MoreFilters';

interface FilterModalProps {
  visible: boolean;
  layout: FilterLayout;
  context: FilterContext;
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

/** Edits a copy of `filters`, so that a whole set of changes costs one request. */
export function FilterModal({
  visible,
  layout,
  context,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  const { t } = useTranslation();
  // react-hook-form reads undefined as "use the default", so every field has an empty value.
  const emptyValues = Object.fromEntries(
    [...layout.main, ...layout.more].flatMap((filter) => Object.entries(filter.emptyValues)),
  );
  const form = useZodForm(filterFormSchema, { defaultValues: emptyValues });

  const resetForm = useEffectEvent(() => form.reset({ ...emptyValues, ...filters }));
  useEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  function renderFields(definitions: FilterDefinition[]) {
    return definitions.map((definition) => (
      <Fragment key={listFilterNames(definition).join()}>
        {definition.renderField({ ...context, control: form.control })}
      </Fragment>
    ));
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t('filters.reset')}
        onPress={() => form.reset(emptyValues, { keepDefaultValues: true })}
      />
      <Button
        label={t('filters.apply')}
        className="flex-1"
        onPress={form.handleSubmit((nextFilters) => onApply(nextFilters))}
      />
    </View>
  );

  return (
    <FullScreenModal visible={visible} title={t('filters.title')} onClose={onClose}>
      <FormProvider {...form}>
        <FormScreen footer={footer}>
          {renderFields(layout.main)}
          {layout.more.length > 0 && (
            <MoreFilters fieldGroups={layout.more.map(listFilterNames)}>
              {renderFields(layout.more)}
            </MoreFilters>
          )}
        </FormScreen>
      </FormProvider>
    </FullScreenModal>
  );
}
