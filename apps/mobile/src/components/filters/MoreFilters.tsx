import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, type View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { useScrollToView } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { type FilterName, isEmptyFilter } from '@/utils/searchFilters';

import { useFilterForm } from './filterForm';

interface MoreFiltersProps {
  /** The fields of each filter in `children`. A range has two. */
  fieldGroups: FilterName[][];
  children: ReactNode;
}

/** A collapsible group that counts its active filters, and stays expanded while one is invalid. */
export function MoreFilters({ fieldGroups, children }: MoreFiltersProps) {
  const { t } = useTranslation();
  const { control } = useFilterForm();
  const { errors } = useFormState({ control });
  const values = useWatch({ control });
  const activeCount = fieldGroups.filter((names) =>
    names.some((name) => !isEmptyFilter(values[name])),
  ).length;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = fieldGroups.flat().some((name) => errors[name] !== undefined);
  if (hasError && !isExpanded) setIsExpanded(true);

  const toggleRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useEffect(() => {
    if (isExpanded && toggleRef.current) scrollToView?.(toggleRef.current);
  }, [isExpanded, scrollToView]);

  return (
    <>
      <Pressable
        ref={toggleRef}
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
