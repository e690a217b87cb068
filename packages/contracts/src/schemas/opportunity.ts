import { z } from 'zod';

import { MINIMUM_AGE } from '../rules/age';
import { APPLICATION_STATUSES } from '../rules/application-status';
import { INELIGIBILITY_REASONS } from '../rules/eligibility';
import { withMessage } from '../validation/issues';
import { createIntegerSchema, isOrdered } from '../validation/number-fields';
import { phoneNumberSchema } from '../validation/phone-number';
import { createLineSchema, createTextSchema, makeOptional } from '../validation/text-fields';
import { MAX_NAME_LENGTH } from './account';
import { clubSummarySchema } from './club';
import {
  calendarDateSchema,
  cityIdSchema,
  clientIdSchema,
  countryCodeSchema,
  createDefaultedListSchema,
  createUniqueListSchema,
  geoSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
} from './common';
import { genderCategorySchema, levelSchema, positionSchema } from './enums';
import {
  ageFilterSchema,
  booleanFilterSchema,
  createMultiValueFilterSchema,
  hasCompleteOrigin,
  pageQuerySchema,
  radiusFilterShape,
} from './lists';
import { hasSafetyWarningSchema } from './safety';

const MAX_OPPORTUNITY_TITLE_LENGTH = 120;
export const MAX_OPPORTUNITY_TEXT_LENGTH = 4000;
const MAX_VENUE_ADDRESS_LENGTH = 200;
export const MAX_CANCELLATION_REASON_LENGTH = 500;

export const OPPORTUNITY_TYPES = ['trial', 'recruitment', 'event'] as const;
export const opportunityTypeSchema = z.enum(OPPORTUNITY_TYPES);
export type OpportunityType = z.infer<typeof opportunityTypeSchema>;

export const opportunityStatusSchema = z.enum(['draft', 'open', 'closed']);
export type OpportunityStatus = z.infer<typeof opportunityStatusSchema>;

/** What a club provides to the players whom it recruits. */
export const COVERED_COSTS = ['pay', 'housing', 'travel'] as const;
const coveredCostSchema = z.enum(COVERED_COSTS);
export type CoveredCost = z.infer<typeof coveredCostSchema>;

const MIN_BIRTH_YEAR = 1900;
const birthYearSchema = createIntegerSchema(MIN_BIRTH_YEAR, 2099);
const ageSchema = makeOptional(createIntegerSchema(MINIMUM_AGE, 99));

/** An opportunity has a range of ages or a range of birth years, or neither. */
export type AgeLimits = Record<
  'minAge' | 'maxAge' | 'minBirthYear' | 'maxBirthYear',
  number | null
>;

export function hasBirthYearLimit({ minBirthYear, maxBirthYear }: AgeLimits): boolean {
  return minBirthYear !== null || maxBirthYear !== null;
}

const AGE_ORDER_CHECKS = [
  z.refine<Partial<AgeLimits>>(
    (limits) => isOrdered(limits.minAge, limits.maxAge),
    withMessage({ key: 'rangeOrder' }, 'maxAge'),
  ),
  z.refine<Partial<AgeLimits>>(
    (limits) => isOrdered(limits.minBirthYear, limits.maxBirthYear),
    withMessage({ key: 'rangeOrder' }, 'maxBirthYear'),
  ),
];

/** A draft needs only a title and a type. */
export const opportunityInputSchema = z
  .object({
    title: createLineSchema(MAX_OPPORTUNITY_TITLE_LENGTH),
    type: opportunityTypeSchema,
    description: makeOptional(createTextSchema(MAX_OPPORTUNITY_TEXT_LENGTH)),
    requirements: makeOptional(createTextSchema(MAX_OPPORTUNITY_TEXT_LENGTH)),
    /** Empty means any position. */
    positions: createDefaultedListSchema(createUniqueListSchema(positionSchema)),
    levels: createDefaultedListSchema(createUniqueListSchema(levelSchema)),
    genderCategory: makeOptional(genderCategorySchema),
    minAge: ageSchema,
    maxAge: ageSchema,
    minBirthYear: makeOptional(birthYearSchema),
    maxBirthYear: makeOptional(birthYearSchema),
    eventDate: makeOptional(calendarDateSchema),
    startTime: makeOptional(timeOfDaySchema),
    deadline: makeOptional(calendarDateSchema),
    /** The country of a draft that has no city yet. The country of `cityId` replaces it. */
    country: makeOptional(countryCodeSchema),
    cityId: makeOptional(cityIdSchema),
    /** The map pin. Without it, the venue has the coordinates of its city. */
    geo: makeOptional(geoSchema),
    venueAddress: makeOptional(createLineSchema(MAX_VENUE_ADDRESS_LENGTH)),
    places: makeOptional(createIntegerSchema(1, 10_000)),
    coveredCosts: createDefaultedListSchema(createUniqueListSchema(coveredCostSchema)),
    requiresWorkPermit: z.boolean().nullish().transform(Boolean),
    contactName: makeOptional(createLineSchema(MAX_NAME_LENGTH)),
    contactPhone: makeOptional(phoneNumberSchema),
  })
  .check(...AGE_ORDER_CHECKS)
  .refine(
    (input) => !hasBirthYearLimit(input) || (input.minAge === null && input.maxAge === null),
    withMessage({ key: 'agesOrBirthYears' }, 'minBirthYear'),
  )
  .refine(
    (input) => isOrdered(input.deadline, input.eventDate),
    withMessage({ key: 'deadlineOrder' }, 'deadline'),
  );
export type OpportunityInput = z.output<typeof opportunityInputSchema>;

/** With a client-generated `id`, a repeated request updates the first one's opportunity. */
export const createOpportunityInputSchema = opportunityInputSchema.safeExtend({
  id: clientIdSchema,
});
export type CreateOpportunityInput = z.output<typeof createOpportunityInputSchema>;

/**
 * What publishing requires of a valid draft. `venueDate` is the current date at the venue. An edit
 * of an open opportunity may keep its `publishedDeadline`, even when that date has passed.
 */
export function createPublicationSchema(venueDate: string, publishedDeadline?: string | null) {
  const pastDateMessage = withMessage({ key: 'pastDate' });
  const latestBirthYear = Number(venueDate.slice(0, 4)) - MINIMUM_AGE;
  return z.object({
    description: z.string().trim().min(1),
    eventDate: z.string().refine((date) => date >= venueDate, pastDateMessage),
    deadline: z
      .string()
      .refine((date) => date >= venueDate || date === publishedDeadline, pastDateMessage),
    cityId: z.int(),
    levels: z.array(levelSchema).min(1),
    genderCategory: genderCategorySchema,
    minBirthYear: makeOptional(createIntegerSchema(MIN_BIRTH_YEAR, latestBirthYear)),
  });
}

const cancellationReasonSchema = createTextSchema(MAX_CANCELLATION_REASON_LENGTH).min(1);

export const cancelOpportunityInputSchema = z.object({
  cancellationReason: cancellationReasonSchema,
});

export const closeOpportunityInputSchema = z.object({
  cancellationReason: makeOptional(cancellationReasonSchema),
});
export type CloseOpportunityInput = z.output<typeof closeOpportunityInputSchema>;

export const opportunityQuerySchema = pageQuerySchema
  .extend({
    ...radiusFilterShape,
    type: createMultiValueFilterSchema(opportunityTypeSchema),
    position: createMultiValueFilterSchema(positionSchema),
    minAge: ageFilterSchema,
    maxAge: ageFilterSchema,
    minBirthYear: birthYearSchema.optional(),
    maxBirthYear: birthYearSchema.optional(),
    level: createMultiValueFilterSchema(levelSchema),
    genderCategory: createMultiValueFilterSchema(genderCategorySchema),
    country: createMultiValueFilterSchema(countryCodeSchema),
    clubId: idSchema.optional(),
    /** Only what fits the age and category that the calling player has saved. Mixed always fits. */
    fitsProfile: booleanFilterSchema,
  })
  .check(...AGE_ORDER_CHECKS)
  .refine(hasCompleteOrigin, withMessage({ key: 'coordinatePair' }, 'lat'));
export type OpportunityQuery = z.output<typeof opportunityQuerySchema>;

/** An opportunity in a list. Fields that publishing requires are null only in a draft. */
export const opportunitySummarySchema = z.object({
  id: z.string(),
  clubId: z.string(),
  club: clubSummarySchema,
  title: z.string(),
  type: opportunityTypeSchema,
  status: opportunityStatusSchema,
  isCancelled: z.boolean(),
  positions: z.array(positionSchema),
  levels: z.array(levelSchema),
  genderCategory: genderCategorySchema.nullable(),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  minBirthYear: z.int().nullable().default(null),
  maxBirthYear: z.int().nullable().default(null),
  eventDate: z.string().nullable(),
  startTime: z.string().nullable(),
  deadline: z.string().nullable(),
  isDeadlinePassed: z.boolean(),
  /** The event date has ended at the venue. */
  isEventPast: z.boolean().default(false),
  places: z.int().nullable(),
  country: z.string().nullable(),
  city: z.string().nullable(),
  cityId: z.int().nullable(),
  geo: geoSchema.nullable(),
  distanceKm: z.number().nullable(),
  publishedAt: timestampSchema.nullable().default(null),
  /** The calling player's application. */
  application: z.object({ id: z.string(), status: z.enum(APPLICATION_STATUSES) }).nullable(),
});
export type OpportunitySummary = z.infer<typeof opportunitySummarySchema>;

export const opportunitySchema = opportunitySummarySchema.extend({
  description: z.string().nullable(),
  requirements: z.string().nullable(),
  venueAddress: z.string().nullable(),
  /** False when `geo` holds the coordinates of the city. */
  hasMapPin: z.boolean(),
  coveredCosts: z.array(coveredCostSchema).default([]),
  requiresWorkPermit: z.boolean().default(false),
  /** Null, like `contactPhone`, except for the club and the accepted players whom it may contact. */
  contactName: z.string().nullable().default(null),
  contactPhone: z.string().nullable().default(null),
  /** The public page. Null unless the opportunity is open. */
  shareUrl: z.string().nullable().default(null),
  /** The club invited the calling player to apply. */
  isInvited: z.boolean().default(false),
  cancellationReason: z.string().nullable(),
  hasSafetyWarning: hasSafetyWarningSchema,
  /** Why the calling player cannot apply. */
  ineligibilityReason: z.enum(INELIGIBILITY_REASONS).nullable(),
  createdAt: timestampSchema,
});
export type Opportunity = z.infer<typeof opportunitySchema>;
