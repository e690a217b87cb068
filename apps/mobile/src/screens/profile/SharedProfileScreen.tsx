import { PlayerPage } from '@/components/profile/PlayerPage';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetSharedProfileQuery } from '@/services/profile/profileApi';

export function SharedProfileScreen({ route }: StackScreenProps<'SharedProfile'>) {
  return <PlayerPage query={useGetSharedProfileQuery(route.params.shareToken)} />;
}
