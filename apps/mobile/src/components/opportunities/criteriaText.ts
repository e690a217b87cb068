import {
  type ComparedPlayer,
  type Criterion,
  LEVELS,
  type OpportunityCriteria,
} from '@lucarne/contracts';
import type { TFunction } from 'i18next';

import { formatRange } from '@/utils/formatRange';

type PositionTerms = 'positions' | 'positionAbbreviations';

export function formatCriteria(
  { minAge, maxAge, positions, levels, genderCategory }: OpportunityCriteria,
  t: TFunction,
  positionTerms: PositionTerms = 'positions',
): Record<Criterion, string> {
  const positionNames = positions.map((position) => t(`football.${positionTerms}.${position}`));
  const restrictedLevels = levels.length < LEVELS.length ? levels : [];
  const levelNames = restrictedLevels.map((level) => t(`football.levels.${level}`));
  const ageRange = formatRange(t, 'age', minAge ?? undefined, maxAge ?? undefined);
  return {
    age: ageRange || t('opportunities.criteria.anyAge'),
    positions: positionNames.join(', ') || t('opportunities.criteria.anyPosition'),
    levels: levelNames.join(', ') || t('opportunities.criteria.anyLevel'),
    genderCategory: t(`football.genderCategories.${genderCategory ?? 'mixed'}`),
  };
}

/** The player's own value for each criterion; null where the profile has none. */
export function formatPlayerValues(
  { age, positions, level, genderCategory }: ComparedPlayer,
  t: TFunction,
): Record<Criterion, string | null> {
  return {
    age: age === null ? null : t('common.units.years', { count: age }),
    positions: positions.map((position) => t(`football.positions.${position}`)).join(', ') || null,
    levels: level && t(`football.levels.${level}`),
    genderCategory: genderCategory && t(`football.genderCategories.${genderCategory}`),
  };
}
