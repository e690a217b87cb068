import omit from 'lodash/omit';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { removeEmptyFilters, type SearchFilters, type UpdateFilters } from '@/utils/searchFilters';

import { DebouncedSearchField } from './DebouncedSearchField';
import { FilterModal } from './FilterModal';
import { RemovableChip } from './RemovableChip';
import { useFilterChips } from './useFilterChips';
import type { SearchOrigin } from './useSearchOrigin';

interface FilterBarProps {
  filters: SearchFilters;
  /** Required with a radius filter. */
  origin?: SearchOrigin;
  /** Adds a search field for `displayName`. */
  searchLabel?: string;
  /** A chip that sets several filters at once, shown while none is active. */
  preset?: ReactNode;
  onChange: UpdateFilters;
  /** The fields of the filter modal. */
  children: ReactNode;
}

/** The active filters as removable chips, and the button that opens the filter modal. */
export function FilterBar({
  filters,
  origin,
  searchLabel,
  preset,
  onChange,
  children,
}: FilterBarProps) {
  const { t } = useTranslation();
  const chips = useFilterChips(filters, origin);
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
      {(!hasSearchField || chips.length > 0) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
        >
          {!hasSearchField && (
            <Chip icon={SlidersHorizontal} label={t('filters.title')} onPress={openModal} />
          )}
          {chips.length === 0 && preset}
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
        </ScrollView>
      )}
      <FilterModal
        visible={isModalOpen}
        filters={omit(filters, 'displayName')}
        onApply={applyFilters}
        onClose={() => setIsModalOpen(false)}
      >
        {children}
      </FilterModal>
    </View>
  );
}
