import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ListedPlayer, PlayerOverview } from './PlayerOverview';

interface PlayerRowProps {
  player: ListedPlayer;
  onPress: (profileId: string) => void;
  /** Shown under the player, outside the pressable area, so it can contain controls. */
  footer?: ReactNode;
}

export const PlayerRow = memo(function PlayerRow({ player, onPress, footer }: PlayerRowProps) {
  return (
    <View className="border border-border bg-surface">
      <Pressable
        role="button"
        className="flex-row p-3 active:bg-foreground/10"
        onPress={() => onPress(player.id)}
      >
        <PlayerOverview player={player} />
      </Pressable>
      {footer}
    </View>
  );
});
