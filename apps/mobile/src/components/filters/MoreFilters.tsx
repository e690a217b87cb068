import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isEmptyFilter } from '@/utils/searchFilters';

import { type FilterFormValues, useFilterForm } from './filterForm';

interface MoreFiltersProps {
  /** The fields that `children` render. */
  names: readonly (keyof FilterFormValues)[];
  children: ReactNode;
}

/** A collapsible group that counts its active fields, and stays expanded while one is invalid. */
export function MoreFilters({ names, children }: MoreFiltersProps) {
  const { t } = useTranslation();
  const { control } = useFilterForm();
  const { errors } = useFormState({ control });
  const values = useWatch({ control });
  const activeCount = names.filter((name) => !isEmptyFilter(values[name])).length;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = names.some((name) => errors[name] !== undefined);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="-mx-4 min-h-12 flex-row items-center gap-2 border-y border-border bg-header px-4 active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="button" color="primary" className="flex-1">
          {t('filters.more')}
        </Text>
        <CountBadge count={activeCount} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}
