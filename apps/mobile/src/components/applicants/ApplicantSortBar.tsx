import { APPLICATION_SORTS, type ApplicationSort, type ClubOpportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';

interface ApplicantSortBarProps {
  matchCount: number | undefined;
  opportunity: ClubOpportunity | undefined;
  sort: ApplicationSort;
  onSort: (sort: ApplicationSort) => void;
}

/** The number of listed applicants, the filled places, and the order of the list. */
export function ApplicantSortBar({ matchCount, opportunity, sort, onSort }: ApplicantSortBarProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('applicants.sort.title');
  const counts = compact([
    matchCount !== undefined && t('applicants.count', { count: matchCount }),
    opportunity?.places &&
      t('applicants.places', {
        filledCount: opportunity.applicantCounts.filledPlaceCount,
        count: opportunity.places,
      }),
  ]);

  function selectSort(nextSort: ApplicationSort): void {
    setIsOpen(false);
    onSort(nextSort);
  }

  return (
    <View className="flex-row items-center gap-2 border-b border-border pl-4 pr-2">
      <Text aria-live="polite" variant="label" color="foreground-secondary" className="flex-1 py-1">
        {counts.join(' · ')}
      </Text>
      <Button
        variant="tertiary"
        icon={ArrowUpDown}
        label={t(`applicants.sort.${sort}`)}
        accessibilityHint={title}
        className="min-h-11 max-w-[55%] py-0"
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={t('applicants.sort.label')}
          options={APPLICATION_SORTS.map((value) => ({
            value,
            label: t(`applicants.sort.${value}`),
          }))}
          value={sort}
          onChange={selectSort}
        />
      </Dialog>
    </View>
  );
}
