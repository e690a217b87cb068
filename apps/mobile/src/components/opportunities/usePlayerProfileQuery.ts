import { useAccount } from '@/context/AccountContext';
import { useGetOwnProfileQuery } from '@/services/profileApi';

/** The signed-in player's saved profile. The query is skipped for the other roles. */
export function usePlayerProfileQuery() {
  const { role } = useAccount();
  return useGetOwnProfileQuery(undefined, { skip: role !== 'player' });
}
