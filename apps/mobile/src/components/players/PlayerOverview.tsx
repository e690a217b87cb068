import {
  formatLocation,
  getPositionName,
  listNationalities,
  type PlayerSummary,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';

/** Youth football goes by birth year, up to U21. */
const MAX_YOUTH_AGE = 20;

export type ListedPlayer = PlayerSummary & { distanceKm?: number | null };

function PositionTags({ player }: { player: PlayerSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return player.positions.map((position, index) => (
    <View
      key={position}
      role="img"
      aria-label={getPositionName(position, player.genderCategory, language)}
      className={`border px-1 ${index === 0 ? 'border-foreground bg-foreground' : 'border-border-input'}`}
    >
      <Text
        variant="label"
        color={index === 0 ? 'background' : 'foreground'}
        className="font-semibold"
      >
        {t(`football.positionAbbreviations.${position}`)}
      </Text>
    </View>
  ));
}

function VideoBadge() {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('filters.hasVideo')}
      className="absolute inset-x-0 bottom-0 flex-row items-center justify-center gap-0.5 bg-pitch"
    >
      <Icon icon={Play} color="pitch-foreground" size={11} />
      <Text variant="label" color="pitch-foreground" allowFontScaling={false}>
        {t('search.videoBadge')}
      </Text>
    </View>
  );
}

interface PlayerOverviewProps {
  player: ListedPlayer;
  /** Shown at the end of the last line. */
  status?: ReactNode;
}

/** The portrait and the facts that a professional compares down a list. */
export function PlayerOverview({ player, status }: PlayerOverviewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDistance } = useFormatters();
  const age = t('common.units.years', { count: player.age });
  const attributes = compact([
    player.age <= MAX_YOUTH_AGE ? `${age} (${player.birthYear})` : age,
    player.heightCm !== null && t('common.units.centimetres', { value: player.heightCm }),
  ]);
  const club = compact([player.currentClubName, t(`football.levels.${player.level}`)]);
  const location = compact([
    typeof player.distanceKm === 'number' && formatDistance(player.distanceKm),
    formatLocation(player, language),
  ]);

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View>
        <Avatar variant="portrait" size={60} name={player.displayName} uri={player.photoUrl} />
        {player.hasVideo && <VideoBadge />}
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="heading" numberOfLines={2} className="shrink text-left">
            {player.displayName}
          </Text>
          {listNationalities(player).map((country) => (
            <Flag key={country} country={country} size={16} />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1 py-0.5">
          <PositionTags player={player} />
          <Text variant="label" className="pl-0.5">
            {attributes.join(' · ')}
          </Text>
        </View>
        <Text variant="label" numberOfLines={2} className="text-left">
          {club.join(' · ')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant="caption"
            color="foreground-secondary"
            numberOfLines={1}
            className="min-w-20 flex-1"
          >
            {location.join(' · ')}
          </Text>
          {status}
        </View>
      </View>
    </View>
  );
}
