import {
  createOpportunityDeepLink,
  CRITERIA,
  formatCoveredCosts,
  formatCriteria,
  OPPORTUNITY_TERMS,
  type Language,
} from '@lucarne/contracts';
import { getCountryName } from '@lucarne/geo';
import type { InferResult, NotNull } from 'kysely';

import { isUserActive } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import { OPPORTUNITY_PAGE_TEXT } from '../../locales/opportunity-page';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';
import { getOpportunityPageUrl } from './opportunity-detail';
import { hasDateEnded } from './venue-date';

// Keeps the page under 30 KB even when every character is escaped.
const MAX_EXCERPT_LENGTH = 800;

/** The page can show only these columns, which exclude the contact and the applicants. */
function selectPublicOpportunity(context: AppContext, opportunityId: string, language: Language) {
  return context.database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .innerJoin('cities', 'cities.id', 'opportunities.cityId')
    .select([
      'opportunities.title',
      'opportunities.type',
      'opportunities.description',
      'opportunities.requirements',
      'opportunities.positions',
      'opportunities.levels',
      'opportunities.genderCategory',
      'opportunities.minAge',
      'opportunities.maxAge',
      'opportunities.minBirthYear',
      'opportunities.maxBirthYear',
      'opportunities.eventDate',
      'opportunities.startTime',
      'opportunities.deadline',
      'opportunities.country',
      'opportunities.venueAddress',
      'opportunities.coveredCosts',
      'opportunities.requiresWorkPermit',
      'clubs.name as clubName',
      'users.isVerified',
      `${getCityNameColumn(language)} as city`,
      hasDateEnded(context.clock, 'deadline').as('isDeadlinePassed'),
    ])
    .where('opportunities.id', '=', opportunityId)
    .where('opportunities.status', '=', 'open')
    .where((eb) => eb.not(hasDateEnded(context.clock, 'eventDate')))
    .where(isUserActive())
    .$narrowType<{ eventDate: NotNull; deadline: NotNull; country: NotNull }>();
}

type PublicOpportunity = InferResult<ReturnType<typeof selectPublicOpportunity>>[number];

function formatDate(date: string, language: Language, dateStyle: 'full' | 'long'): string {
  const locale = language === 'en' ? 'en-GB' : language;
  return new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
}

function createExcerpt(text: string | null): string | null {
  const characters = [...(text ?? '')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}

function listFacts(opportunity: PublicOpportunity, language: Language) {
  const terms = OPPORTUNITY_TERMS[language];
  const criteria = formatCriteria(opportunity, language);
  return [
    ...CRITERIA.map((criterion) => ({
      label: terms.criteria[criterion],
      value: criteria[criterion],
    })),
    {
      label: terms.coveredCostsLabel,
      value: formatCoveredCosts(opportunity.coveredCosts, language),
    },
  ].filter(({ value }) => value !== '');
}

/** The data of the `opportunity/page` view. Undefined unless the opportunity is open. */
export async function findOpportunityPageView(
  context: AppContext,
  opportunityId: string,
  language: Language,
) {
  const opportunity = await selectPublicOpportunity(
    context,
    opportunityId,
    language,
  ).executeTakeFirst();
  if (opportunity === undefined) return undefined;

  const { title, clubName, description, requirements, venueAddress } = opportunity;
  const text = OPPORTUNITY_PAGE_TEXT[language];
  const date = formatDate(opportunity.eventDate, language, 'full');
  const location = `${opportunity.city}, ${getCountryName(opportunity.country, language)}`;
  const verification = opportunity.isVerified ? text.verified : text.unverified;
  return {
    title,
    text,
    terms: OPPORTUNITY_TERMS[language],
    opportunity,
    date,
    location,
    verification,
    deadline: opportunity.isDeadlinePassed
      ? text.deadlinePassed
      : text.formatDeadline(formatDate(opportunity.deadline, language, 'long')),
    facts: listFacts(opportunity, language),
    sections: [
      { heading: text.description, body: createExcerpt(description) },
      { heading: text.requirements, body: createExcerpt(requirements) },
    ].filter(({ body }) => body !== null),
    hasSafetyWarning: hasSafetyWarning(title, description, requirements, venueAddress),
    summary: [`${clubName} (${verification})`, date, location, text.free].join(' · '),
    pageUrl: getOpportunityPageUrl(context, opportunityId),
    imageUrl: `${context.config.publicUrl}/assets/link-preview.png`,
    deepLink: createOpportunityDeepLink(opportunityId),
  };
}
