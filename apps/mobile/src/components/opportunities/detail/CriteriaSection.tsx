import {
  compareCriteria,
  CRITERIA,
  type Criterion,
  type CriterionResult,
  formatCriteria,
  formatCriteriaSummary,
  hasBirthYearLimit,
  type Opportunity,
  type PlayerProfile,
} from '@lucarne/contracts';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCell, ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';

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

/** The player's own value for each criterion; null where the profile has none. */
function formatPlayerValues(
  { age, birthYear, positions, level, genderCategory }: PlayerProfile,
  opportunity: Opportunity,
  t: TFunction,
): Record<Criterion, string | null> {
  const ageText = age === null ? null : t('common.units.years', { count: age });
  return {
    age: hasBirthYearLimit(opportunity)
      ? t('opportunities.criteria.birthYear', { year: birthYear })
      : ageText,
    positions: positions.map((position) => t(`football.positions.${position}`)).join(', ') || null,
    levels: level && t(`football.levels.${level}`),
    genderCategory: genderCategory && t(`football.genderCategories.${genderCategory}`),
  };
}

interface CriteriaSectionProps {
  opportunity: Opportunity;
  profile: PlayerProfile | undefined;
}

export function CriteriaSection({ opportunity, profile }: CriteriaSectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const criteria = formatCriteria(opportunity, language);
  const results = profile?.isSaved ? compareCriteria(opportunity, profile) : undefined;
  const playerValues = profile && formatPlayerValues(profile, opportunity, t);
  const hasMismatch = CRITERIA.some((criterion) => results?.[criterion] === 'mismatch');
  const canApply = opportunity.ineligibilityReason === null && opportunity.application === null;

  if (CRITERIA.every((criterion) => results?.[criterion] === 'match')) {
    return (
      <ListGroup>
        <ListRow
          icon={CircleCheck}
          title={t('opportunities.criteria.allMatch')}
          description={formatCriteriaSummary(opportunity, language)}
        />
      </ListGroup>
    );
  }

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
