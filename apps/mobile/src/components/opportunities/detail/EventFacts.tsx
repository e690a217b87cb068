import { formatLocation, type Opportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { useAccount } from '@/context/AccountContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';

import { VenueMapButton } from './VenueMapButton';

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  description?: string | null;
  trailing?: ReactNode;
}

function FactRow({ icon, title, description, trailing }: FactRowProps) {
  return (
    <View className="flex-row items-start gap-3">
      <Icon icon={icon} color="primary" />
      <RowText title={title} description={description || undefined} />
      {trailing}
    </View>
  );
}

export function EventFacts({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const { formatDate, formatDistance } = useFormatters();
  const { eventDate, startTime, deadline, city, country, distanceKm, places } = opportunity;
  const distanceText =
    distanceKm !== null &&
    opportunity.cityId !== account.cityId &&
    t('opportunities.detail.distance', {
      distance: formatDistance(distanceKm),
      city: account.city,
    });

  return (
    <View className="gap-3.5 p-4">
      {eventDate !== null && (
        <FactRow
          icon={CalendarDays}
          title={upperFirst(formatDate(eventDate, 'full'))}
          description={startTime && t('opportunities.detail.startTime', { startTime })}
        />
      )}
      {city !== null && country !== null && (
        <FactRow
          icon={MapPin}
          title={formatLocation({ city, country }, language)}
          description={compact([opportunity.venueAddress, distanceText]).join('\n')}
          trailing={<VenueMapButton opportunity={opportunity} />}
        />
      )}
      {deadline !== null && opportunity.status !== 'closed' && (
        <FactRow
          icon={Hourglass}
          title={t('opportunities.detail.deadline', { date: formatDate(deadline) })}
          description={t(
            opportunity.isDeadlinePassed
              ? 'opportunities.card.deadlinePassed'
              : 'opportunities.detail.deadlineTime',
          )}
        />
      )}
      {places !== null && (
        <FactRow icon={UsersRound} title={t('opportunities.detail.places', { count: places })} />
      )}
    </View>
  );
}
