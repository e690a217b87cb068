import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ListedPlayer, PlayerOverview } from './PlayerOverview';

interface PlayerRowProps {
  player: ListedPlayer;
  onPress: (profileId: string) => void;
  /** Outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
}

/** A row of a `divided` list. */
export const PlayerRow = memo(function PlayerRow({ player, onPress, trailing }: PlayerRowProps) {
  return (
    <View className="flex-row items-center bg-surface pr-1">
      <Pressable
        role="button"
        className="flex-1 flex-row py-2 pl-4 pr-1 active:opacity-60"
        onPress={() => onPress(player.id)}
      >
        <PlayerOverview player={player} />
      </Pressable>
      {trailing}
    </View>
  );
});
