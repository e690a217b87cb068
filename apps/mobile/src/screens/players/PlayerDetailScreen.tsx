import { PlayerPage } from '@/components/profile/PlayerPage';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetPlayerQuery } from '@/services/profile/profileApi';

export function PlayerDetailScreen({ route }: StackScreenProps<'PlayerDetail'>) {
  return <PlayerPage query={useGetPlayerQuery(route.params.profileId)} />;
}
