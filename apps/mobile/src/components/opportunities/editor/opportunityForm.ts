import {
  type Club,
  createErrorMap,
  createPublicationSchema,
  getUtcDate,
  type Language,
  type Opportunity,
  type OpportunityInput,
  type opportunityInputSchema,
} from '@lucarne/contracts';
import dayjs from 'dayjs';
import pick from 'lodash/pick';
import type { z } from 'zod';

import type { EditorForm } from '@/components/form/useEditorForm';

type OpportunityFormValues = z.input<typeof opportunityInputSchema>;
export type OpportunityForm = EditorForm<OpportunityFormValues, OpportunityInput>;

const MAX_HOURS_BEHIND_UTC = 12;

const EMPTY_VALUES: OpportunityInput = {
  title: '',
  type: 'trial',
  description: null,
  requirements: null,
  positions: [],
  levels: [],
  genderCategory: null,
  minAge: null,
  maxAge: null,
  minBirthYear: null,
  maxBirthYear: null,
  eventDate: null,
  startTime: null,
  deadline: null,
  country: null,
  cityId: null,
  geo: null,
  venueAddress: null,
  places: null,
  coveredCosts: [],
  requiresWorkPermit: false,
  contactName: null,
  contactPhone: null,
};

/** A new opportunity starts in the club's city. */
export function createFormValues(club: Club, opportunity?: Opportunity): OpportunityFormValues {
  if (opportunity === undefined)
    return { ...EMPTY_VALUES, country: club.country, cityId: club.cityId };
  return {
    ...EMPTY_VALUES,
    ...pick(opportunity, Object.keys(EMPTY_VALUES)),
    geo: opportunity.hasMapPin ? opportunity.geo : null,
  };
}

/**
 * Returns a message for each field that prevents publication. A date is refused here once it has
 * ended in every time zone; the server then checks it in the venue's.
 */
export function findPublicationErrors(
  values: OpportunityFormValues,
  language: Language,
  publishedDeadline?: string | null,
): Record<string, string> {
  const earliestVenueDate = getUtcDate(dayjs().subtract(MAX_HOURS_BEHIND_UTC, 'hour').toDate());
  const schema = createPublicationSchema(earliestVenueDate, publishedDeadline);
  const issues = schema.safeParse(values, { error: createErrorMap(language) }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
