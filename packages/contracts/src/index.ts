export * from './football/career';
export * from './football/pitch';
export * from './football/terms';
export * from './rules/age';
export * from './rules/application-standing';
export * from './rules/application-status';
export * from './rules/closing-steps';
export * from './rules/deep-links';
export * from './rules/eligibility';
export * from './rules/initials';
export * from './rules/opportunity-criteria';
export * from './rules/profile-status';
export * from './rules/video-limits';
export * from './schemas/account';
export * from './schemas/application';
export * from './schemas/career-entry';
export * from './schemas/club';
export * from './schemas/club-opportunity';
export * from './schemas/common';
export * from './schemas/connection';
export * from './schemas/enums';
export * from './schemas/errors';
export * from './schemas/lists';
export * from './schemas/media';
export * from './schemas/message';
export * from './schemas/notification';
export * from './schemas/oauth';
export * from './schemas/opportunity';
export * from './schemas/personal-data-request';
export * from './schemas/player';
export * from './schemas/player-profile';
export * from './schemas/professional';
export * from './schemas/safety';
export * from './schemas/scout-agent-profile';
export * from './schemas/shortlist';
export * from './schemas/user-summary';
export * from './schemas/video';
export * from './validation/issues';
export * from './validation/messages';
export * from './validation/number-fields';
export * from './validation/text-fields';

export { PROFESSIONAL_ROLES as RECRUITER_ROLES } from './schemas/enums';
export type { PersonalDataRequest as DeletionRequest } from './schemas/personal-data-request';
export {
  scoutAgentProfileInputSchema as proProfileInputSchema,
  type ScoutAgentProfile as ProProfile,
  type ScoutAgentProfileInput as ProProfileInput,
} from './schemas/scout-agent-profile';
