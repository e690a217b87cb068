import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AccountDeletionDialog } from '@/components/settings/AccountDeletionDialog';
import { ExportSection } from '@/components/settings/ExportSection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRequestDeletionMutation } from '@/services/account/personalDataApi';

export function PersonalDataScreen() {
  const { t } = useTranslation();
  const [requestDeletion] = useRequestDeletionMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.personalData')} />}>
      <ExportSection />
      <Section title={t('settings.deletionRequest.title')}>
        <Card>
          <Text>{t('settings.deletionRequest.description')}</Text>
          <Button
            variant="destructive"
            label={t('settings.deletionRequest.action')}
            onPress={() => setIsDialogOpen(true)}
          />
        </Card>
      </Section>
      <AccountDeletionDialog
        visible={isDialogOpen}
        onDelete={() => requestDeletion().unwrap()}
        onClose={() => setIsDialogOpen(false)}
      />
    </ScrollScreen>
  );
}
