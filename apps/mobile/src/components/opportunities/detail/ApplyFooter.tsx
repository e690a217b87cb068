import { getDisplayStatus, type IneligibilityReason, type Opportunity } from '@lucarne/contracts';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { type Action, Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ApplyDialog } from './ApplyDialog';

function useNextStep(reason: IneligibilityReason): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  switch (reason) {
    case 'profile_incomplete':
      return {
        label: t('opportunities.apply.completeProfile'),
        onPress: () => navigation.navigate('ProfileEditor'),
      };
    case 'guardian_consent_required':
      return {
        label: t('opportunities.apply.addConsent'),
        onPress: () => navigation.navigate('ProfileEditor', { field: 'guardianConsent' }),
      };
    default:
      return {
        label: t('opportunities.apply.browse'),
        onPress: () => navigation.popTo('Home', { screen: 'Opportunities' }),
      };
  }
}

function DisabledApply({ reason }: { reason: IneligibilityReason }) {
  const { t } = useTranslation();
  const nextStep = useNextStep(reason);

  return (
    <>
      <Text className="font-medium">{t(`opportunities.apply.reasons.${reason}`)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" className="max-w-full grow px-2" {...nextStep} />
        <Button disabled label={t('opportunities.apply.action')} className="grow px-2" />
      </View>
    </>
  );
}

interface OwnApplicationProps {
  application: NonNullable<Opportunity['application']>;
  opportunity: Opportunity;
}

function OwnApplication({ application, opportunity }: OwnApplicationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible className="gap-1">
        <Text variant="label" color="foreground-secondary">
          {t('opportunities.apply.ownApplication')}
        </Text>
        <ApplicationStatusChip status={getDisplayStatus({ ...application, opportunity })} />
      </View>
      <Button
        variant="secondary"
        label={t('opportunities.apply.viewApplication')}
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
      />
    </View>
  );
}

export function ApplyFooter({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { application, ineligibilityReason } = opportunity;

  function renderAction() {
    if (application !== null)
      return <OwnApplication application={application} opportunity={opportunity} />;
    if (ineligibilityReason !== null) return <DisabledApply reason={ineligibilityReason} />;
    return (
      <Button
        icon={Send}
        label={t('opportunities.apply.action')}
        onPress={() => setIsDialogOpen(true)}
      />
    );
  }

  return (
    <>
      {renderAction()}
      <ApplyDialog
        opportunity={opportunity}
        // After a lost response, the refetched opportunity has the application.
        visible={isDialogOpen && application === null}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
