import { reportInputSchema, withMessage } from '@lucarne/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { FormField } from '@/components/form/FormField';
import { useZodForm } from '@/components/form/useZodForm';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/context/AccountContext';
import { useReplaceShareLinkMutation } from '@/services/profile/profileApi';
import { useBlockUserMutation, useCreateReportMutation } from '@/services/safety/safetyApi';

import { ReportReasonGroup } from './ReportReasonGroup';

const blockFormSchema = z
  .object({
    shouldReport: z.boolean(),
    shouldReplaceLink: z.boolean(),
    reason: reportInputSchema.shape.reason.optional(),
  })
  .refine(({ shouldReport, reason }) => !shouldReport || reason !== undefined, {
    ...withMessage({ key: 'required' }),
    path: ['reason'],
  });

interface BlockDialogProps {
  userId: string;
  displayName: string;
  visible: boolean;
  onBlocked: () => void;
  onClose: () => void;
}

export function BlockDialog({
  userId,
  displayName: name,
  onBlocked,
  ...dialogProps
}: BlockDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [blockUser] = useBlockUserMutation();
  const [createReport] = useCreateReportMutation();
  const [replaceShareLink] = useReplaceShareLinkMutation();
  const { role } = useAccount();
  const form = useZodForm(blockFormSchema, {
    defaultValues: { shouldReport: false, shouldReplaceLink: false, reason: undefined },
  });
  const isReasonShown = useWatch({ control: form.control, name: 'shouldReport' });

  /** The block protects the user, so a failed report does not prevent it. */
  async function submitBlock(
    { shouldReport, shouldReplaceLink, reason }: z.output<typeof blockFormSchema>,
    id: string,
  ): Promise<void> {
    if (shouldReplaceLink) await replaceShareLink().unwrap();
    await blockUser(userId).unwrap();
    if (shouldReport && reason) {
      const { error } = await createReport({
        id,
        targetType: 'user',
        targetId: userId,
        reason,
        details: null,
      });
      if (error) toast.showError(t('safety.block.reportFailure', { name }));
      else toast.showSuccess(t('safety.block.reportSuccess', { name }));
    } else {
      toast.showSuccess(t('safety.block.success', { name }));
    }
    onBlocked();
  }

  return (
    <FormDialog
      {...dialogProps}
      destructive
      title={t('safety.block.title', { name })}
      form={form}
      submitLabel={t(isReasonShown ? 'safety.block.confirmWithReport' : 'safety.block.confirm')}
      onSubmit={submitBlock}
    >
      <Text>{t('safety.block.message')}</Text>
      {role === 'player' && (
        <FormField control={form.control} name="shouldReplaceLink">
          {(field) => (
            <Checkbox
              {...field}
              label={t('safety.block.replaceLink')}
              description={t('safety.block.replaceLinkHint')}
            />
          )}
        </FormField>
      )}
      <FormField control={form.control} name="shouldReport">
        {(field) => (
          <Checkbox
            {...field}
            label={t('safety.block.report')}
            description={t('safety.block.reportHint')}
          />
        )}
      </FormField>
      {isReasonShown && (
        <FormField control={form.control} name="reason">
          {(field) => <ReportReasonGroup {...field} />}
        </FormField>
      )}
    </FormDialog>
  );
}
