import { formatCoveredCosts, formatLocation, type Opportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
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
  const contactText = compact([opportunity.contactName, opportunity.contactPhone]).join(' · ');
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
      {opportunity.coveredCosts.length > 0 && (
        <FactRow
          icon={HandCoins}
          title={formatCoveredCosts(opportunity.coveredCosts, language)}
          description={t('opportunities.fields.coveredCosts')}
        />
      )}
      {opportunity.requiresWorkPermit && (
        <FactRow icon={IdCard} title={t('opportunities.fields.requiresWorkPermit')} />
      )}
      {contactText !== '' && (
        <FactRow
          icon={Phone}
          title={contactText}
          description={t('opportunities.detail.contactHint')}
        />
      )}
    </View>
  );
}
