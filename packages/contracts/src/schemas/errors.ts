import { z } from 'zod';

/** Every error `code` of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  account_required: 403,
  role_forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,

  account_already_exists: 409,
  email_not_confirmed: 409,

  profile_unavailable: 404,
  profile_modified: 409,
  profile_incomplete: 409,
  image_too_large: 413,
  image_unsupported: 415,

  upload_range_invalid: 400,
  video_too_long: 400,
  video_limit_reached: 409,
  upload_offset_mismatch: 409,
  video_too_large: 413,
  upload_locked: 423,

  opportunity_limit_reached: 409,
  opportunity_not_published: 409,
  opportunity_already_published: 409,
  opportunity_closed: 409,
  opportunity_cancelled: 409,
  deadline_passed: 409,
  age_out_of_range: 409,
  guardian_consent_required: 409,
  club_not_verified: 409,
  application_already_exists: 409,
  application_already_decided: 409,
  application_not_accepted: 409,
  application_hidden: 409,
  places_filled: 409,
  event_over: 409,
  invitation_not_allowed: 403,
  invitee_already_applied: 409,
  invitee_age_out_of_range: 409,
  status_transition_invalid: 409,

  announcement_selects_minor: 403,
  announcement_has_no_recipient: 409,
  player_not_on_roster: 409,
  event_not_started: 409,

  connection_not_allowed: 403,
  verification_required: 403,
  professional_not_verified: 403,
  connection_already_exists: 409,
  connection_recently_declined: 409,
  connection_not_pending: 409,
  connection_not_accepted: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** An RFC 9457 problem. `fieldErrors` maps a dotted field path to a message for the user. */
export const problemSchema = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
