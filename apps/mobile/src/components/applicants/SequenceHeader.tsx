import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';

import type { ApplicantSequence } from './useApplicantSequence';

interface SequenceHeaderProps {
  sequence: ApplicantSequence;
  /** The length of the whole list, when it is known. */
  totalCount: number | undefined;
  subtitle: string | undefined;
  menu: ReactNode;
}

export function SequenceHeader({ sequence, totalCount, subtitle, menu }: SequenceHeaderProps) {
  const { t } = useTranslation();
  const { index, loadedCount, isComplete } = sequence;
  const isOnlyApplicant = isComplete && loadedCount === 1;
  if (index === -1 || isOnlyApplicant) {
    return <ScreenHeader title={t('applicants.detailTitle')} subtitle={subtitle} actions={menu} />;
  }

  const total = isComplete ? loadedCount : (totalCount ?? `${loadedCount}+`);
  return (
    <ScreenHeader
      title={t('applicants.position', { position: index + 1, total })}
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('applicants.previous')}
            disabled={index === 0}
            onPress={sequence.showPrevious}
          />
          <IconButton
            icon={ChevronRight}
            label={t('applicants.next')}
            disabled={!sequence.hasNext}
            onPress={sequence.showNext}
          />
          {/* A fixed width keeps Next under the thumb while an applicant loads. */}
          <View className="w-11">{menu}</View>
        </>
      }
    />
  );
}
