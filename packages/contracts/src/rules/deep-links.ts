/** Opens Player Detail for a signed-in scout, club or agent. */
export function createPlayerDeepLink(profileId: string): string {
  return `lucarne://players/${profileId}`;
}

/** Opens a shared profile, signed in or not. */
export function createSharedProfileDeepLink(shareToken: string): string {
  return `lucarne://p/${shareToken}`;
}

/** Opens Opportunity Detail, after sign-in or sign-up if necessary. */
export function createOpportunityDeepLink(opportunityId: string): string {
  return `lucarne://opportunities/${opportunityId}`;
}
