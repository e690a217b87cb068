import { useAccount } from '@/context/AccountContext';
import { useGetOwnProfileQuery } from '@/services/profile/profileApi';

/** The signed-in player's saved profile. The query is skipped for the other roles. */
export function usePlayerProfileQuery() {
  const { role } = useAccount();
  // The Profile tab keeps this result current, so each list and dialog can reuse it.
  return useGetOwnProfileQuery(undefined, {
    skip: role !== 'player',
    refetchOnMountOrArgChange: false,
  });
}
