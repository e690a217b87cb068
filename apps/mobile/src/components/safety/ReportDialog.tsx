import { MAX_REPORT_DETAILS_LENGTH, type ReportInput, reportInputSchema } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormField } from '@/components/form/FormField';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useToast } from '@/components/ui/useToast';
import { useCreateReportMutation } from '@/services/safety/safetyApi';

import { ReportReasonGroup } from './ReportReasonGroup';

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
        {(field) => <ReportReasonGroup {...field} />}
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
