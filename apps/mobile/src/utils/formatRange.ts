import type { TFunction } from 'i18next';

export type RangeName = 'age' | 'birthYear' | 'height';

export function formatRange(t: TFunction, range: RangeName, min?: number, max?: number) {
  if (min === undefined) return max !== undefined && t(`filters.${range}.atMost`, { max });
  if (max === undefined) return t(`filters.${range}.atLeast`, { min });
  if (min === max) return t(`filters.${range}.exactly`, { min });
  return t(`filters.${range}.between`, { min, max });
}
