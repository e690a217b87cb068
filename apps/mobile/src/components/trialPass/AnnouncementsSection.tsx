import type { Application } from '@lucarne/contracts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

/** Shows the club's announcements, with the newest on top. */
export function AnnouncementsSection({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { announcements } = application;
  if (announcements.length === 0) return null;

  return (
    <Section title={t('trialPass.announcements')} icon={Megaphone}>
      {[...announcements].reverse().map(({ id, body, createdAt, hasSafetyWarning }) => (
        <Card key={id} className="gap-1 p-3">
          <Text variant="caption" color="foreground-secondary">
            {formatDateTime(createdAt)}
          </Text>
          <Text selectable>{body}</Text>
          {hasSafetyWarning && <SafetyWarning targetType="application" targetId={application.id} />}
        </Card>
      ))}
    </Section>
  );
}
