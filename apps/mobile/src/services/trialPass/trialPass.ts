import type { Application, Language } from '@lucarne/contracts';
import { getCountryName } from '@lucarne/geo';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { i18n } from '@/i18n';
import { createFormatters } from '@/utils/format';

interface PassFact {
  label: string;
  value: string;
}

/** What both the screen and the PDF show. */
export interface TrialPass {
  language: Language;
  url: string;
  code: string;
  clubName: string;
  isClubVerified: boolean;
  title: string;
  headerStatistics: PassFact[];
  facts: PassFact[];
}

/** Null when `application` has no valid pass. */
export function createTrialPass(
  { opportunity, arrivalTime, trialPassUrl, trialPassCode }: Application,
  playerName: string,
  language: Language,
): TrialPass | null {
  const { club, eventDate, venueAddress, city, country, contactName, contactPhone } = opportunity;
  if (!trialPassUrl || !trialPassCode || club === null || eventDate === null) return null;

  const t = i18n.getFixedT(language);
  const { formatDate } = createFormatters(language);
  const venue = compact([venueAddress, city, country && getCountryName(country, language)]);
  return {
    language,
    url: trialPassUrl,
    code: trialPassCode,
    clubName: club.name,
    isClubVerified: club.isVerified,
    title: opportunity.title,
    headerStatistics: compact([
      { label: upperFirst(formatDate(eventDate, 'weekday')), value: formatDate(eventDate) },
      arrivalTime !== null && { label: t('trialPass.arrivalTime'), value: arrivalTime },
    ]),
    facts: [
      { label: t('trialPass.player'), value: playerName },
      { label: t('trialPass.venue'), value: venue.join(', ') },
      { label: t('trialPass.requirements'), value: opportunity.requirements ?? '' },
      { label: t('trialPass.contact'), value: compact([contactName, contactPhone]).join('\n') },
    ].filter(({ value }) => value !== ''),
  };
}
