import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportInput,
  reportInputSchema,
} from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormField } from '@/components/form/FormField';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useToast } from '@/components/ui/useToast';
import { useCreateReportMutation } from '@/services/safety/safetyApi';

const reportFormSchema = reportInputSchema.pick({ reason: true, details: true });

export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

interface ReportDialogProps extends ReportTarget {
  visible: boolean;
  onClose: () => void;
}

export function ReportDialog({ targetType, targetId, ...dialogProps }: ReportDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReport] = useCreateReportMutation();
  const form = useZodForm(reportFormSchema, { defaultValues: { reason: undefined, details: '' } });
  const isChildAtRisk = useWatch({ control: form.control, name: 'reason' }) === 'child_safety';
  const reasonOptions = REPORT_REASONS.map((value) => ({
    value,
    label: t(`safety.reasons.${value}`),
    description:
      isChildAtRisk && value === 'child_safety' ? t('safety.report.emergency') : undefined,
  }));

  async function sendReport(
    values: Omit<ReportInput, keyof ReportTarget>,
    id: string,
  ): Promise<void> {
    await createReport({ ...values, id, targetType, targetId }).unwrap();
    toast.showSuccess(t('safety.report.success'));
  }

  return (
    <FormDialog
      {...dialogProps}
      title={t(`safety.report.targets.${targetType}`)}
      form={form}
      submitLabel={t('safety.report.submit')}
      onSubmit={sendReport}
    >
      <FormField control={form.control} name="reason">
        {(field) => (
          <RadioGroup {...field} label={t('safety.report.reason')} options={reasonOptions} />
        )}
      </FormField>
      <FormTextField
        multiline
        optional
        control={form.control}
        name="details"
        label={t('safety.report.details')}
        hint={t('safety.report.confidentiality')}
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
    </FormDialog>
  );
}
