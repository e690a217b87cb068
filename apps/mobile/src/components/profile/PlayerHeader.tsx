import type { PlayerDetail } from '@lucarne/contracts';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import {
  findCurrentClubName,
  formatResidence,
  hasLongName,
  listKeyFigures,
  listNationalities,
} from '@/utils/playerFacts';

import { FigureRow } from './FigureRow';

const PORTRAIT_WIDTH_RATIO = 0.29;
const MAX_PORTRAIT_WIDTH = 128;

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-[3px]">
        <Icon icon={icon} size={15} />
      </View>
      <Text color="foreground-secondary" className="shrink">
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

/** The portrait, the identity and the figures that a professional compares first. */
export function PlayerHeader({ player, onPressPhoto }: PlayerHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [mainPosition] = player.positions;
  const clubName = findCurrentClubName(player);

  return (
    <View className="border border-t-[3px] border-border border-t-primary bg-surface">
      <View className="flex-row gap-3.5 border-b border-border p-3.5">
        <Portrait player={player} onPress={onPressPhoto} />
        <View className="flex-1 gap-1">
          <Text
            role="heading"
            variant={hasLongName(player) ? 'subtitle' : 'name'}
            className="text-left font-bold"
            maxFontSizeMultiplier={1.3}
          >
            {player.displayName}
          </Text>
          {mainPosition && (
            <Text variant="button" color="primary">
              {t(`football.positions.${mainPosition}`)}
            </Text>
          )}
          {clubName !== undefined && <DetailLine icon={Shield} text={clubName} />}
          <DetailLine icon={MapPin} text={formatResidence(player, language)} />
          <View className="mt-auto pt-1.5">
            {player.available ? (
              <StatusChip tone="success" icon={CircleCheck} label={t('profile.available')} />
            ) : (
              <StatusChip label={t('profile.notAvailable')} />
            )}
          </View>
        </View>
      </View>
      <FigureRow figures={listKeyFigures(player, language)} />
    </View>
  );
}
