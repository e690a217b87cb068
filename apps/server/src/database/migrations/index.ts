import type { Migration } from 'kysely';

import * as cities from './0001-cities';
import * as accounts from './0002-accounts';
import * as profiles from './0003-profiles';
import * as videos from './0004-videos';
import * as opportunities from './0005-opportunities';
import * as network from './0006-network';
import * as notifications from './0007-notifications';
import * as safety from './0008-safety';
import * as installation from './0009-installation';
import * as notificationMerging from './0010-notification-merging';
import * as clientIds from './0011-client-ids';
import * as verification from './0012-verification';
import * as moderation from './0013-moderation';
import * as reels from './0014-reels';
import * as trials from './0015-trials';
import * as trialDay from './0016-trial-day';
import * as playerSearch from './0017-player-search';
import * as viewsAndAlerts from './0018-views-and-alerts';
import * as notificationTrigger from './0019-notification-trigger';

/** Forward-only. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-cities': cities,
  '0002-accounts': accounts,
  '0003-profiles': profiles,
  '0004-videos': videos,
  '0005-opportunities': opportunities,
  '0006-network': network,
  '0007-notifications': notifications,
  '0008-safety': safety,
  '0009-installation': installation,
  '0010-notification-merging': notificationMerging,
  '0011-client-ids': clientIds,
  '0012-verification': verification,
  '0013-moderation': moderation,
  '0014-reels': reels,
  '0015-trials': trials,
  '0016-trial-day': trialDay,
  '0017-player-search': playerSearch,
  '0018-views-and-alerts': viewsAndAlerts,
  '0019-notification-trigger': notificationTrigger,
};
