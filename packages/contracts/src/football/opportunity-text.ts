import type { Criterion, OpportunityCriteria } from '../rules/opportunity-criteria';
import { LEVELS, type Language } from '../schemas/enums';
import type { AgeLimits, CoveredCost } from '../schemas/opportunity';
import { FOOTBALL_TERMS } from './terms';

const en = {
  types: { trial: 'Trial', recruitment: 'Recruitment', event: 'Scouting event' },
  coveredCosts: { pay: 'Pay', housing: 'Housing', travel: 'Travel' },
  coveredCostsLabel: 'Covered by the club',
  workPermit: 'Right to work in the country required',
  noFeeTitle: 'Never pay for a trial',
  noFeeMessage:
    'Trials on Lucarne are free. If anyone asks you for money, even for travel or a visa, don’t pay and report it.',
  criteria: { age: 'Age', positions: 'Positions', levels: 'Levels', genderCategory: 'Category' },
  anyAge: 'Any age',
  anyPosition: 'Any position',
  anyLevel: 'Any level',
  ageRanges: {
    exactly: 'Age {min}',
    between: 'Age {min}–{max}',
    atLeast: '{min} and over',
    atMost: '{max} and under',
  },
  birthYearRanges: {
    exactly: 'Born in {min}',
    between: 'Born {min}–{max}',
    atLeast: 'Born in {min} or later',
    atMost: 'Born in {max} or earlier',
  },
};

const fr: typeof en = {
  types: { trial: 'Essai', recruitment: 'Recrutement', event: 'Détection' },
  coveredCosts: { pay: 'Rémunération', housing: 'Logement', travel: 'Voyage' },
  coveredCostsLabel: 'Pris en charge par le club',
  workPermit: 'Droit de travailler dans le pays exigé',
  noFeeTitle: 'Ne payez jamais pour un essai',
  noFeeMessage:
    'Sur Lucarne, les essais sont gratuits. Si l’on vous demande de l’argent, même pour un voyage ou un visa, ne payez pas et signalez-le.',
  criteria: { age: 'Âge', positions: 'Postes', levels: 'Niveaux', genderCategory: 'Catégorie' },
  anyAge: 'Tous âges',
  anyPosition: 'Tous postes',
  anyLevel: 'Tous niveaux',
  ageRanges: {
    exactly: '{min}\u00a0ans',
    between: '{min}–{max}\u00a0ans',
    atLeast: '{min}\u00a0ans et plus',
    atMost: 'Jusqu’à {max}\u00a0ans',
  },
  birthYearRanges: {
    exactly: 'Génération {min}',
    between: 'Générations {min}–{max}',
    atLeast: 'Génération {min} et après',
    atMost: 'Génération {max} et avant',
  },
};

/** The labels that the app, the poster and the public page of an opportunity have in common. */
export const OPPORTUNITY_TERMS: Record<Language, typeof en> = { en, fr };

function formatRange(templates: typeof en.ageRanges, min: number | null, max: number | null) {
  const fillTemplate = (template: string) =>
    template.replace('{min}', String(min)).replace('{max}', String(max));
  if (min === null) return max === null ? null : fillTemplate(templates.atMost);
  if (max === null) return fillTemplate(templates.atLeast);
  return fillTemplate(min === max ? templates.exactly : templates.between);
}

function formatAgeLimits(limits: AgeLimits, language: Language): string {
  const { ageRanges, birthYearRanges, anyAge } = OPPORTUNITY_TERMS[language];
  return (
    formatRange(birthYearRanges, limits.minBirthYear, limits.maxBirthYear) ??
    formatRange(ageRanges, limits.minAge, limits.maxAge) ??
    anyAge
  );
}

export function formatCriteria(
  criteria: OpportunityCriteria,
  language: Language,
  positionTerms: 'positions' | 'positionAbbreviations' = 'positions',
): Record<Criterion, string> {
  const { positions, levels, genderCategory } = criteria;
  const terms = FOOTBALL_TERMS[language];
  const { anyPosition, anyLevel } = OPPORTUNITY_TERMS[language];
  const restrictedLevels = levels.length < LEVELS.length ? levels : [];
  return {
    age: formatAgeLimits(criteria, language),
    positions:
      positions.map((position) => terms[positionTerms][position]).join(', ') || anyPosition,
    levels: restrictedLevels.map((level) => terms.levels[level]).join(', ') || anyLevel,
    genderCategory: terms.genderCategories[genderCategory ?? 'mixed'],
  };
}

export function formatCoveredCosts(coveredCosts: CoveredCost[], language: Language): string {
  return coveredCosts.map((cost) => OPPORTUNITY_TERMS[language].coveredCosts[cost]).join(' · ');
}

/** One short line of the criteria that exclude some players. The category is always stated. */
export function formatCriteriaSummary(criteria: OpportunityCriteria, language: Language): string {
  const { anyAge, anyPosition, anyLevel } = OPPORTUNITY_TERMS[language];
  return Object.values(formatCriteria(criteria, language, 'positionAbbreviations'))
    .filter((text) => ![anyAge, anyPosition, anyLevel].includes(text))
    .join('\u00a0· ');
}
