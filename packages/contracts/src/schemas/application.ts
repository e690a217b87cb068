import { z } from 'zod';

import { APPLICATION_STATUSES, DECISION_STATUSES } from '../rules/application-status';
import { withMessage } from '../validation/issues';
import { createTextSchema, makeOptional } from '../validation/text-fields';
import { clubSummarySchema } from './club';
import { clientIdSchema, idSchema, timestampSchema } from './common';
import {
  booleanFilterSchema,
  createMultiValueFilterSchema,
  hasCompleteOrigin,
  pageQuerySchema,
  radiusFilterShape,
} from './lists';
import { opportunitySchema } from './opportunity';
import { playerFiltersSchema, playerSummarySchema } from './player';
import { hasSafetyWarningSchema } from './safety';
import { rosterChangesSchema, trialDayFieldsSchema, trialOutcomeSchema } from './trial-day';

export const MAX_APPLICATION_MESSAGE_LENGTH = 500;
export const MAX_DECISION_NOTE_LENGTH = 1000;
export const MAX_PRIVATE_NOTE_LENGTH = 2000;
export const MAX_BULK_DECISION_SIZE = 1000;

export const applicationStatusSchema = z.enum(APPLICATION_STATUSES);

export const ATTENDANCE_STATUSES = ['confirmed', 'declined'] as const;
const attendanceStatusSchema = z.enum(ATTENDANCE_STATUSES);
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;

/** A second request with another `id` gets `application_already_exists`, with the `applicationId`. */
export const createApplicationInputSchema = z.object({
  id: clientIdSchema,
  opportunityId: idSchema,
  message: makeOptional(createTextSchema(MAX_APPLICATION_MESSAGE_LENGTH)),
});
export type CreateApplicationInput = z.output<typeof createApplicationInputSchema>;

/** `note` goes into the history entry, which both the player and the club read. */
export const decisionNoteInputSchema = z.object({
  note: makeOptional(createTextSchema(MAX_DECISION_NOTE_LENGTH)),
});
export type DecisionNoteInput = z.output<typeof decisionNoteInputSchema>;

export const privateNoteInputSchema = z.object({
  privateNote: createTextSchema(MAX_PRIVATE_NOTE_LENGTH),
});

export const updateApplicationInputSchema = decisionNoteInputSchema
  .extend({
    status: applicationStatusSchema.nullish(),
    /** Club only. Blank erases the note, and so does null in a request with no `status`. */
    privateNote: privateNoteInputSchema.shape.privateNote.nullish(),
    /** Player only. */
    attendanceStatus: attendanceStatusSchema.nullish(),
    ...rosterChangesSchema.shape,
  })
  .refine(
    ({ status, note, attendanceStatus, ...clubFields }) => {
      const hasOtherChange =
        Boolean(attendanceStatus) || Object.values(clubFields).some((value) => value !== undefined);
      return Boolean(status) || (hasOtherChange && note === null);
    },
    withMessage({ key: 'required' }, 'status'),
  );
export type UpdateApplicationInput = z.output<typeof updateApplicationInputSchema>;

export const rejectRemainingInputSchema = decisionNoteInputSchema.extend({ id: clientIdSchema });
export type RejectRemainingInput = z.output<typeof rejectRemainingInputSchema>;

export const bulkDecisionInputSchema = decisionNoteInputSchema.extend({
  id: clientIdSchema,
  applicationIds: z.array(idSchema).min(1).max(MAX_BULK_DECISION_SIZE),
  status: z.enum(DECISION_STATUSES),
  /** Leaves out the applications that are accepted when the request arrives. */
  shouldSkipAccepted: z.boolean().nullish(),
});
export type BulkDecisionInput = z.output<typeof bulkDecisionInputSchema>;

export const bulkDecisionResultSchema = z.object({
  updatedCount: z.int(),
  /** Not found, already in that status, or in a status that does not allow the transition. */
  skippedIds: z.array(z.string()),
});
export type BulkDecisionResult = z.infer<typeof bulkDecisionResultSchema>;

export const applicationFiltersSchema = playerFiltersSchema
  .safeExtend({
    ...radiusFilterShape,
    opportunityId: idSchema.optional(),
    status: createMultiValueFilterSchema(applicationStatusSchema),
  })
  .refine(hasCompleteOrigin, withMessage({ key: 'coordinatePair' }, 'lat'));
export type ApplicationFilters = z.output<typeof applicationFiltersSchema>;

export const APPLICATION_SORTS = ['newest', 'oldest', 'name', 'youngest', 'distance'] as const;
export type ApplicationSort = (typeof APPLICATION_SORTS)[number];

export const applicationQuerySchema = applicationFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  sort: z.enum(APPLICATION_SORTS).optional().describe('The default is `newest`.'),
  isCompact: booleanFilterSchema.describe(
    'Sets `message` and `opportunity.requirements` to null, and shortens `privateNote`.',
  ),
});
export type ApplicationQuery = z.output<typeof applicationQuerySchema>;

export const applicationCountSchema = z.object({ count: z.int() });
export type ApplicationCount = z.infer<typeof applicationCountSchema>;

/** The fields of an application that a bulk decision requires. */
const applicationStateSchema = z.object({ id: z.string(), status: applicationStatusSchema });
export type ApplicationState = z.infer<typeof applicationStateSchema>;
export const applicationStateListSchema = z.object({ items: z.array(applicationStateSchema) });

/**
 * The opportunity as an application embeds it. When the club is deleted, suspended or blocked,
 * every nullable field but `eventDate` is null, and `GET /opportunities/:id` answers 404.
 */
const applicationOpportunitySchema = opportunitySchema
  .pick({
    id: true,
    title: true,
    type: true,
    status: true,
    eventDate: true,
    startTime: true,
    country: true,
    city: true,
    venueAddress: true,
    requirements: true,
    contactName: true,
    contactPhone: true,
    isEventPast: true,
    isCancelled: true,
    cancellationReason: true,
  })
  .extend({
    club: clubSummarySchema.nullable(),
    /** The operator has removed the opportunity, and `title` is empty. */
    isRemoved: z.boolean().default(false),
  });
export type ApplicationOpportunity = z.infer<typeof applicationOpportunitySchema>;

export const applicationSummarySchema = z.object({
  id: z.string(),
  opportunityId: z.string(),
  opportunity: applicationOpportunitySchema,
  playerProfileId: z.string(),
  message: z.string().nullable(),
  status: applicationStatusSchema,
  attendanceStatus: attendanceStatusSchema.nullable(),
  /** The club's answer after the event. Only an accepted application has one. */
  outcome: trialOutcomeSchema.nullable().default(null),
  createdAt: timestampSchema,
  isSeenByClub: z.boolean().default(false),
  /** Club only. Null, like `message`, when the club can no longer see the player. */
  player: playerSummarySchema.nullable().optional(),
  /** To the player's city, in a list with `radiusKm` or sorted by distance. */
  distanceKm: z.number().nullable().optional(),
  /** Club only. */
  privateNote: z.string().nullable().optional(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

/** A value of `geo` has the form `lat, lng`. */
const opportunityChangeSchema = z.object({
  field: z.enum(['eventDate', 'startTime', 'city', 'venueAddress', 'geo', 'requirements']),
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
});
export type OpportunityChange = z.infer<typeof opportunityChangeSchema>;

/** `status` is the status that the application had after the entry. */
const applicationHistoryEntrySchema = z.object({
  status: applicationStatusSchema,
  at: timestampSchema,
  note: z.string().nullable(),
  hasSafetyWarning: hasSafetyWarningSchema,
  /** Null unless the entry records an edit of the opportunity. */
  changes: z.array(opportunityChangeSchema).nullable().default(null),
  /** Null unless the entry records the club's answer after the event. */
  outcome: trialOutcomeSchema.nullable().default(null),
});
export type ApplicationHistoryEntry = z.infer<typeof applicationHistoryEntrySchema>;

export const applicationSchema = applicationSummarySchema.extend({
  /** Oldest first. Notes are null, and edits left out, while the caller cannot see the other party. */
  history: z.array(applicationHistoryEntrySchema),
  /** For the texts of `opportunity`. Each history entry and announcement has its own. */
  hasSafetyWarning: hasSafetyWarningSchema,
  ...trialDayFieldsSchema.shape,
});
export type Application = z.infer<typeof applicationSchema>;
