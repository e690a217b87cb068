import { formatPlayer, getUtcDate, type PlayerDetail } from '@lucarne/contracts';

import { useLanguage } from '@/i18n/useLanguage';

export function useFormattedPlayer(player: PlayerDetail) {
  return formatPlayer(player, useLanguage(), getUtcDate(new Date()));
}
