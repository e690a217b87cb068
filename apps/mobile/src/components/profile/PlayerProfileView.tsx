import type { PlayerDetail } from '@lucarne/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightsSection } from '@/components/videos/HighlightsSection';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PlayerHeader } from './PlayerHeader';
import { PlayerSections } from './PlayerSections';

interface PlayerProfileViewProps {
  player: PlayerDetail;
  /** One line under the header. */
  headerNote?: ReactNode;
  /** The viewer's own actions and notices, shown under the highlights. */
  children?: ReactNode;
}

/** A whole profile, for the inside of a scrolling screen. */
export function PlayerProfileView({ player, headerNote, children }: PlayerProfileViewProps) {
  const navigation = useAppNavigation();

  return (
    <View className="gap-5">
      <View className="gap-2">
        <PlayerHeader
          player={player}
          onPressPhoto={() => navigation.navigate('MediaGallery', { player })}
        />
        {headerNote}
        <HighlightsSection player={player} />
        {children}
      </View>
      <PlayerSections player={player} />
    </View>
  );
}
