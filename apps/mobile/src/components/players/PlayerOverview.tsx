import type { PlayerSummary, Position } from '@lucarne/contracts';
import compact from 'lodash/compact';
import SquarePlay from 'lucide-react-native/icons/square-play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { formatResidence, listNationalities } from '@/utils/playerFacts';

export type ListedPlayer = PlayerSummary & { distanceKm?: number | null };

function PositionTag({ position, isMain }: { position: Position; isMain: boolean }) {
  const { t } = useTranslation();
  const { color, boxClasses } = TONES[isMain ? 'success' : 'neutral'];
  return (
    <View
      role="img"
      aria-label={t(`football.positions.${position}`)}
      className={`border px-1.5 ${boxClasses}`}
    >
      <Text variant="label" color={color} className="font-semibold">
        {t(`football.positionAbbreviations.${position}`)}
      </Text>
    </View>
  );
}

/** The portrait and the facts that a professional compares down a list. */
export function PlayerOverview({ player }: { player: ListedPlayer }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDistance } = useFormatters();
  const nationalities = listNationalities(player);
  const attributes = compact([
    t('common.units.years', { count: player.age }),
    player.heightCm !== null && t('common.units.centimetres', { value: player.heightCm }),
    t(`filters.footedness.${player.strongFoot}`),
  ]);
  const location = compact([
    formatResidence(player, language),
    typeof player.distanceKm === 'number' && formatDistance(player.distanceKm),
  ]);

  return (
    <View className="flex-1 flex-row gap-3">
      <Avatar variant="portrait" size={68} name={player.displayName} uri={player.photoUrl} />
      <View className="flex-1 justify-between gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="heading" numberOfLines={3} className="flex-1 text-left">
            {player.displayName}
          </Text>
          <View className="flex-row gap-1 pt-0.5">
            {nationalities.map((country) => (
              <Flag key={country} country={country} />
            ))}
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {player.positions.map((position, index) => (
            <PositionTag key={position} position={position} isMain={index === 0} />
          ))}
          <Text variant="label">{t(`football.levels.${player.level}`)}</Text>
        </View>
        <Text variant="label">{attributes.join(' · ')}</Text>
        <View className="flex-row items-end gap-2">
          <Text variant="caption" color="foreground-secondary" className="flex-1">
            {location.join(' · ')}
          </Text>
          {player.hasVideo && (
            <View role="img" aria-label={t('filters.hasVideo')}>
              <Icon icon={SquarePlay} color="primary" size={18} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
