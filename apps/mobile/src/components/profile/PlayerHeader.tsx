import { listNationalities, type PlayerDetail } from '@lucarne/contracts';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { StatisticsRow, StripedHeader } from '@/components/ui/StripedHeader';
import { Text } from '@/components/ui/Text';

import { useFormattedPlayer } from './useFormattedPlayer';

const PORTRAIT_WIDTH_RATIO = 0.25;
const MAX_PORTRAIT_WIDTH = 128;

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-[3px]">
        <Icon icon={icon} size={15} color="pitch-accent" />
      </View>
      <Text color="pitch-foreground" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function Portrait({ player, onPress }: { player: PlayerDetail; onPress?: () => void }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const size = Math.min(Math.round(width * PORTRAIT_WIDTH_RATIO), MAX_PORTRAIT_WIDTH);
  const nationalities = listNationalities(player);
  const avatar = (
    <Avatar variant="portrait" name={player.displayName} uri={player.photoUrl} size={size} />
  );

  return (
    <View className="items-center">
      {onPress && player.photoUrl !== null ? (
        <Pressable
          role="button"
          aria-label={t('profile.openPhoto')}
          className="active:opacity-60"
          onPress={onPress}
        >
          {avatar}
        </Pressable>
      ) : (
        avatar
      )}
      <View className="-mt-[11px] flex-row gap-1.5">
        {nationalities.map((country) => (
          <Flag key={country} country={country} size={22} />
        ))}
      </View>
    </View>
  );
}

interface PlayerHeaderProps {
  player: PlayerDetail;
  onPressPhoto?: () => void;
}

/** The portrait, the identity and the numbers that a professional compares first. */
export function PlayerHeader({ player, onPressPhoto }: PlayerHeaderProps) {
  const { hasLongName, subtitle, clubName, location, headerStatistics } =
    useFormattedPlayer(player);

  return (
    <StripedHeader>
      <View className="flex-row items-center gap-4 p-4">
        <Portrait player={player} onPress={onPressPhoto} />
        <View className="flex-1 gap-1">
          <Text
            role="heading"
            variant={hasLongName ? 'subtitle' : 'title'}
            color="pitch-foreground"
            className="text-left font-bold"
            maxFontSizeMultiplier={1.3}
          >
            {player.displayName}
          </Text>
          <Text variant="button" color="pitch-accent" className="mb-1">
            {subtitle}
          </Text>
          {clubName !== null && <DetailLine icon={Shield} text={clubName} />}
          <DetailLine icon={MapPin} text={location} />
        </View>
      </View>
      <StatisticsRow statistics={headerStatistics} />
    </StripedHeader>
  );
}
