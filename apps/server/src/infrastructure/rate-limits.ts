import { DAY_MS, HOUR_MS, MINUTE_MS } from './clock';

/**
 * Every write that reaches another user or adds rows without bound has a limit here, set above real
 * use. It counts per account unless its name says otherwise. docs/api.md states these figures.
 */
export const RATE_LIMITS = {
  // A mobile carrier or a club's Wi-Fi puts many users behind one IP address.
  formPerIp: { maxCount: 1000, windowMs: 10 * MINUTE_MS },
  // One IP address must not be able to reach the limit per email, which also refuses the owner.
  passwordFailurePerEmailAndIp: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  passwordFailurePerEmail: { maxCount: 100, windowMs: HOUR_MS },
  passwordResetPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  emailConfirmation: { maxCount: 5, windowMs: HOUR_MS },
  verificationRequest: { maxCount: 5, windowMs: DAY_MS },
  signIn: { maxCount: 100, windowMs: HOUR_MS },
  tokenRefresh: { maxCount: 300, windowMs: HOUR_MS },

  imageUpload: { maxCount: 60, windowMs: HOUR_MS },
  videoCreation: { maxCount: 200, windowMs: DAY_MS },
  dataExport: { maxCount: 3, windowMs: DAY_MS },

  opportunityCreation: { maxCount: 200, windowMs: DAY_MS },
  publication: { maxCount: 150, windowMs: DAY_MS },
  editPerPublishedOpportunity: { maxCount: 50, windowMs: DAY_MS },
  invitation: { maxCount: 50, windowMs: DAY_MS },
  application: { maxCount: 100, windowMs: DAY_MS },
  decisionPerApplication: { maxCount: 20, windowMs: DAY_MS },
  attendancePerApplication: { maxCount: 20, windowMs: DAY_MS },
  announcementPerOpportunity: { maxCount: 100, windowMs: DAY_MS },
  rosterUpdatePerApplication: { maxCount: 20, windowMs: DAY_MS },

  profileView: { maxCount: 5000, windowMs: DAY_MS },
  // The one limit on reading: it keeps a new account from copying the players' data.
  unverifiedSearchResult: { maxCount: 5000, windowMs: DAY_MS },
  shortlistCreation: { maxCount: 100, windowMs: DAY_MS },
  shortlistItem: { maxCount: 2000, windowMs: DAY_MS },
  connectionRequest: { maxCount: 100, windowMs: DAY_MS },
  message: { maxCount: 300, windowMs: HOUR_MS },
  block: { maxCount: 200, windowMs: DAY_MS },
  report: { maxCount: 50, windowMs: DAY_MS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
