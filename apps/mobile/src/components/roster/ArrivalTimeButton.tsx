import { type ClubOpportunity, timeOfDaySchema } from '@lucarne/contracts';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField } from '@/components/form/FormDateField';
import { FormDialog } from '@/components/form/FormDialog';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useSetArrivalTimeMutation } from '@/services/roster/rosterApi';

const formSchema = z.object({ arrivalTime: timeOfDaySchema });

interface ArrivalTimeButtonProps {
  opportunity: ClubOpportunity;
  applicationIds: string[];
  onSaved: () => void;
}

export function ArrivalTimeButton({
  opportunity,
  applicationIds,
  onSaved,
}: ArrivalTimeButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [setArrivalTime] = useSetArrivalTimeMutation();
  const [dialog, setDialog] = useState({ isOpen: false, applicationIds });
  const form = useZodForm(formSchema, {
    defaultValues: { arrivalTime: opportunity.startTime ?? '' },
  });

  async function saveArrivalTime({ arrivalTime }: z.output<typeof formSchema>) {
    const input = {
      opportunityId: opportunity.id,
      applicationIds: dialog.applicationIds,
      arrivalTime,
    };
    const { updatedCount } = await setArrivalTime(input).unwrap();
    toast.showSuccess(t('roster.arrivalTime.success', { count: updatedCount, time: arrivalTime }));
    onSaved();
  }

  return (
    <>
      <Button
        icon={Clock}
        label={t('roster.arrivalTime.action')}
        className="max-w-full grow"
        onPress={() => setDialog({ isOpen: true, applicationIds })}
      />
      <FormDialog
        visible={dialog.isOpen}
        title={t('roster.arrivalTime.title', { count: dialog.applicationIds.length })}
        form={form}
        submitLabel={t('roster.arrivalTime.submit')}
        onSubmit={saveArrivalTime}
        onClose={() => setDialog({ ...dialog, isOpen: false })}
      >
        <FormDateField
          control={form.control}
          name="arrivalTime"
          mode="time"
          label={t('roster.arrivalTime.label')}
          hint={t('roster.arrivalTime.hint')}
        />
      </FormDialog>
    </>
  );
}
