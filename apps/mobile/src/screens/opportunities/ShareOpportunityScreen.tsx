import type { Opportunity } from '@lucarne/contracts';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OpportunityPoster } from '@/components/opportunities/OpportunityPoster';
import { QueryScreen } from '@/components/query/QueryScreen';
import { CopyLinkRow } from '@/components/share/CopyLinkRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device/DeviceContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetOpportunityQuery } from '@/services/opportunities/opportunitiesApi';

export function ShareOpportunityScreen({ route }: StackScreenProps<'ShareOpportunity'>) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const query = useGetOpportunityQuery(route.params.opportunityId);
  const posterRef = useRef<View>(null);
  const [isSharingPoster, setIsSharingPoster] = useState(false);

  function sendLink({ title, club, eventDate }: Opportunity, url: string): void {
    const date = eventDate && formatDate(eventDate, 'long');
    const message = t('opportunities.share.message', { title, clubName: club.name, date });
    share.shareLink({ url, message }).catch(showError);
  }

  async function sendPoster({ title, eventDate }: Opportunity): Promise<void> {
    if (posterRef.current === null) return;
    setIsSharingPoster(true);
    try {
      const uri = await share.captureView(posterRef.current, `Lucarne ${eventDate}.png`);
      await share.shareFile({ uri, mimeType: 'image/png', dialogTitle: title });
    } catch (error) {
      showError(error);
    }
    setIsSharingPoster(false);
  }

  function renderFooter(opportunity: Opportunity) {
    const { shareUrl } = opportunity;
    if (shareUrl === null) return null;
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={ImageIcon}
          label={t('opportunities.share.sendPoster')}
          busy={isSharingPoster}
          className="max-w-full grow px-3"
          onPress={() => sendPoster(opportunity)}
        />
        <Button
          icon={Share2}
          label={t('opportunities.share.sendLink')}
          className="max-w-full grow px-3"
          onPress={() => sendLink(opportunity, shareUrl)}
        />
      </View>
    );
  }

  return (
    <QueryScreen
      header={<ScreenHeader title={t('opportunities.share.title')} />}
      query={query}
      renderFooter={renderFooter}
    >
      {(opportunity) =>
        opportunity.shareUrl === null ? (
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('opportunities.close.success')}
            message={t('opportunities.share.notOpen')}
          />
        ) : (
          <>
            <OpportunityPoster
              ref={posterRef}
              opportunity={opportunity}
              url={opportunity.shareUrl}
            />
            <Text color="foreground-secondary">{t('opportunities.share.hint')}</Text>
            <ListGroup>
              <CopyLinkRow url={opportunity.shareUrl} />
            </ListGroup>
          </>
        )
      }
    </QueryScreen>
  );
}
