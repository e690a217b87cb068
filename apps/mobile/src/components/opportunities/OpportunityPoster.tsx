import { formatCoveredCosts, formatCriteriaSummary, type Opportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ComponentProps, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkQrCode } from '@/components/share/LinkQrCode';
import { StripedHeader } from '@/components/ui/StripedHeader';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';

const LONG_TITLE_LENGTH = 45;

/** The image must not depend on the text size that its sender has set. */
function PosterText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} color="pitch-foreground" {...props} />;
}

interface OpportunityPosterProps {
  opportunity: Opportunity;
  url: string;
  ref: Ref<View>;
}

/** The view that is shared as an image. Like the public page, it has no contact details. */
export function OpportunityPoster({ opportunity, url, ref }: OpportunityPosterProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { type, title, club, eventDate, startTime, deadline, coveredCosts } = opportunity;
  const schedule = compact([eventDate && upperFirst(formatDate(eventDate, 'full')), startTime]);

  return (
    <View ref={ref} collapsable={false} className="w-full max-w-md self-center">
      <StripedHeader>
        <View className="gap-5 p-5 pt-6">
          <View className="gap-1.5">
            <PosterText variant="strong" color="pitch-accent" className="uppercase tracking-wider">
              {`${t(`football.opportunityTypes.${type}`)} · ${t('opportunities.share.free')}`}
            </PosterText>
            <PosterText variant={title.length > LONG_TITLE_LENGTH ? 'name' : 'title'}>
              {title}
            </PosterText>
            <PosterText variant="heading">{club.name}</PosterText>
            <PosterText variant="strong" color="pitch-accent">
              {t(club.isVerified ? 'verification.label.verified' : 'verification.label.unverified')}
            </PosterText>
          </View>
          <View className="gap-0.5 border-l-[3px] border-pitch-accent pl-3">
            <PosterText variant="subtitle">{schedule.join(' · ')}</PosterText>
            <PosterText>
              {compact([opportunity.venueAddress, opportunity.city]).join(', ')}
            </PosterText>
          </View>
          <View className="gap-0.5">
            <PosterText variant="button">{formatCriteriaSummary(opportunity, language)}</PosterText>
            {coveredCosts.length > 0 && (
              <PosterText>
                {t('common.labelWithValue', {
                  label: t('opportunities.fields.coveredCosts'),
                  value: formatCoveredCosts(coveredCosts, language),
                })}
              </PosterText>
            )}
          </View>
        </View>
        <View className="flex-row items-center gap-4 border-t border-white/25 bg-black/20 p-5">
          <LinkQrCode url={url} size={120} label={t('opportunities.share.qrCode')} />
          <View className="flex-1 gap-1">
            <PosterText variant="heading">{t('opportunities.share.scan')}</PosterText>
            {deadline !== null && (
              <PosterText>
                {t('opportunities.card.applyBy', { date: formatDate(deadline, 'short') })}
              </PosterText>
            )}
            <PosterText variant="label" color="pitch-accent">
              {t('opportunities.detail.noFeeTitle')}
            </PosterText>
          </View>
        </View>
      </StripedHeader>
    </View>
  );
}
