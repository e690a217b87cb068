import type { PlayerDetail } from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightsSection } from '@/components/videos/HighlightsSection';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PlayerHeader } from './PlayerHeader';
import { PlayerSections } from './PlayerSections';

interface PlayerProfileViewProps {
  player: PlayerDetail;
  /** The viewer's own actions and notices, shown under the header. */
  children?: ReactNode;
}

/** A whole profile, for the inside of a scrolling screen. */
export function PlayerProfileView({ player, children }: PlayerProfileViewProps) {
  const navigation = useAppNavigation();

  return (
    <View className="gap-5">
      <PlayerHeader
        player={player}
        onPressPhoto={() => navigation.navigate('MediaGallery', { player })}
      />
      {children}
      <HighlightsSection player={player} />
      <PlayerSections player={player} />
    </View>
  );
}
