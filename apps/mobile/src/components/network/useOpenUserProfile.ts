import type { UserSummary } from '@lucarne/contracts';

import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns the function that opens the profile of `user`, or undefined when it is not visible. */
export function useOpenUserProfile(user: UserSummary): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { id: userId, role, clubId, playerProfileId: profileId } = user;

  if (clubId !== null) return () => navigation.navigate('ClubPage', { clubId });
  if (profileId !== null) return () => navigation.navigate('PlayerDetail', { profileId });
  if (role !== 'player') return () => navigation.navigate('ProfessionalDetail', { userId });
  return undefined;
}
