import { type PersonalDataRequest, EXPORT_LIFETIME_DAYS } from '@lucarne/contracts';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useGetLatestExportQuery,
  useRequestExportMutation,
} from '@/services/account/personalDataApi';

import { ExportDownloadButton } from './ExportDownloadButton';

const EXPORT_POLL_INTERVAL_MS = 3000;

function ExportStatus({ request }: { request: PersonalDataRequest | null }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const showError = useShowError();
  const [requestExport, { isLoading }] = useRequestExportMutation();
  const buttonProps = { busy: isLoading, onPress: () => requestExport().unwrap().catch(showError) };

  if (request === null) return <Button label={t('settings.export.request')} {...buttonProps} />;
  if (request.expiresAt === null) {
    return <Notice icon={Clock} message={t('settings.export.pending')} />;
  }
  return (
    <>
      <Text variant="strong" aria-live="polite">
        {t('settings.export.ready', { date: formatDateTime(request.expiresAt) })}
      </Text>
      <ExportDownloadButton request={request} />
      <Button variant="tertiary" label={t('settings.export.requestAgain')} {...buttonProps} />
    </>
  );
}

export function ExportSection() {
  const { t } = useTranslation();
  const query = useGetLatestExportQuery(undefined, {
    pollingInterval: ({ data }) => (data?.status === 'pending' ? EXPORT_POLL_INTERVAL_MS : 0),
    skipPollingIfUnfocused: true,
  });

  return (
    <Section title={t('settings.export.title')}>
      <Card>
        <Text>{t('settings.export.description', { dayCount: EXPORT_LIFETIME_DAYS })}</Text>
        <QueryView query={query} skeleton={<Skeleton className="h-12" />}>
          {(request) => <ExportStatus request={request} />}
        </QueryView>
      </Card>
    </Section>
  );
}
