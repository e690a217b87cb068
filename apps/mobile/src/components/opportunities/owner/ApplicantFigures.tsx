import { type ClubOpportunity, countUndecidedApplicants } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/profile/FigureRow';
import { useFormatters } from '@/hooks/useFormatters';

export function ApplicantFigures({ opportunity }: { opportunity: ClubOpportunity }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { totalCount, filledPlaceCount } = opportunity.applicantCounts;
  const unansweredCount = countUndecidedApplicants(opportunity);
  const placeCounts = [filledPlaceCount, opportunity.places].filter((count) => count !== null);

  return (
    <FigureRow
      figures={[
        {
          label: t('opportunities.owner.applicantFigure', { count: totalCount }),
          value: formatNumber(totalCount),
        },
        { label: t('opportunities.owner.unanswered'), value: formatNumber(unansweredCount) },
        {
          label: t('opportunities.owner.placeFigure', {
            count: opportunity.places ?? filledPlaceCount,
          }),
          value: placeCounts.join(' / '),
        },
      ]}
    />
  );
}
