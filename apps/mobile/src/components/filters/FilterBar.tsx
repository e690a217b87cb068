import omit from 'lodash/omit';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/i18n/useLanguage';
import { removeEmptyFilters, type SearchFilters, type UpdateFilters } from '@/utils/searchFilters';

import { DebouncedSearchField } from './DebouncedSearchField';
import { type FilterLayout, listFilterNames } from './filterKinds';
import { FilterModal } from './FilterModal';
import { RemovableChip } from './RemovableChip';
import type { SearchOrigin } from './useSearchOrigin';

interface FilterBarProps {
  layout: FilterLayout;
  filters: SearchFilters;
  /** Required with a radius filter. */
  origin?: SearchOrigin;
  /** Adds a search field for `displayName`. */
  searchLabel?: string;
  onChange: UpdateFilters;
  /** Chips beside the Filters button of a bar with no search field. */
  children?: ReactNode;
}

/** The active filters as removable chips, and the button that opens the filter modal. */
export function FilterBar({
  layout,
  filters,
  origin,
  searchLabel,
  onChange,
  children,
}: FilterBarProps) {
  const { t } = useTranslation();
  const context = { t, language: useLanguage(), origin };
  const chips = [...layout.main, ...layout.more].flatMap((definition) => {
    const label = definition.formatChip(filters, context);
    return label ? { label, names: listFilterNames(definition) } : [];
  });
  const [isModalOpen, setIsModalOpen] = useState(false);
  const hasSearchField = searchLabel !== undefined;

  function openModal() {
    Keyboard.dismiss();
    setIsModalOpen(true);
  }

  function applyFilters(nextFilters: SearchFilters) {
    onChange(({ displayName }) => removeEmptyFilters({ ...nextFilters, displayName }));
    setIsModalOpen(false);
  }

  function applyDisplayName(displayName: string) {
    onChange((currentFilters) => removeEmptyFilters({ ...currentFilters, displayName }));
  }

  return (
    <View className="gap-2 border-b border-border bg-header py-2">
      {hasSearchField && (
        <View className="flex-row items-center gap-2 px-4">
          <DebouncedSearchField
            label={searchLabel}
            value={filters.displayName ?? ''}
            className="flex-1"
            onChange={applyDisplayName}
          />
          <IconButton
            outlined
            icon={SlidersHorizontal}
            label={t('filters.title')}
            count={chips.length}
            onPress={openModal}
          />
        </View>
      )}
      {!hasSearchField && (
        <ChipRow>
          <Chip icon={SlidersHorizontal} label={t('filters.title')} onPress={openModal} />
          {children}
        </ChipRow>
      )}
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(({ label, names }) => (
            <RemovableChip
              key={names.join()}
              label={label}
              onRemove={() => onChange((currentFilters) => omit(currentFilters, names))}
            />
          ))}
          {chips.length > 1 && (
            <Button
              variant="tertiary"
              label={t('filters.clearAll')}
              className="min-h-11"
              onPress={() => applyFilters({})}
            />
          )}
        </ChipRow>
      )}
      <FilterModal
        visible={isModalOpen}
        layout={layout}
        context={context}
        filters={omit(filters, 'displayName')}
        onApply={applyFilters}
        onClose={() => setIsModalOpen(false)}
      />
    </View>
  );
}
