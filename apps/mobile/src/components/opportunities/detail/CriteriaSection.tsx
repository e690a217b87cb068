import {
  compareCriteria,
  CRITERIA,
  type CriterionResult,
  type Opportunity,
  type PlayerProfile,
} from '@lucarne/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCell, ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { formatCriteria, formatPlayerValues } from '../criteriaText';

const RESULT_STYLES = {
  match: { icon: CircleCheck, color: 'primary' },
  mismatch: { icon: TriangleAlert, color: 'warning' },
  unknown: { icon: CircleDashed, color: 'foreground-secondary' },
} as const;

function ResultLabel({ result }: { result: CriterionResult }) {
  const { t } = useTranslation();
  const { icon, color } = RESULT_STYLES[result];

  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={14} />
      <Text variant="label" color={color}>
        {t(`opportunities.criteria.results.${result}`)}
      </Text>
    </View>
  );
}

interface CriteriaSectionProps {
  opportunity: Opportunity;
  profile: PlayerProfile | undefined;
}

export function CriteriaSection({ opportunity, profile }: CriteriaSectionProps) {
  const { t } = useTranslation();
  const criteria = formatCriteria(opportunity, t);
  const results = profile?.isSaved ? compareCriteria(opportunity, profile) : undefined;
  const playerValues = profile && formatPlayerValues(profile, t);
  const hasMismatch = CRITERIA.some((criterion) => results?.[criterion] === 'mismatch');
  const canApply = opportunity.ineligibilityReason === null && opportunity.application === null;

  return (
    <Section
      title={t('opportunities.criteria.title')}
      description={hasMismatch && canApply ? t('opportunities.criteria.advisory') : undefined}
    >
      <ListGroup>
        {CRITERIA.map((criterion) => (
          <ListCell key={criterion}>
            <View accessible className="gap-0.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="label" color="foreground-secondary">
                  {t(`opportunities.criteria.${criterion}`)}
                </Text>
                {results && <ResultLabel result={results[criterion]} />}
              </View>
              <Text variant="button">{criteria[criterion]}</Text>
              {results?.[criterion] === 'mismatch' && (
                <Text variant="caption" color="foreground-secondary">
                  {t('opportunities.criteria.ownValue', { value: playerValues?.[criterion] })}
                </Text>
              )}
            </View>
          </ListCell>
        ))}
      </ListGroup>
    </Section>
  );
}
