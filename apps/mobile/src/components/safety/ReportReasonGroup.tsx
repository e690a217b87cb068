import { REPORT_REASONS, type ReportReason } from '@lucarne/contracts';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';

type ReportReasonGroupProps = Omit<
  ComponentProps<typeof RadioGroup<ReportReason>>,
  'label' | 'options'
>;

export function ReportReasonGroup(props: ReportReasonGroupProps) {
  const { t } = useTranslation();
  const isChildAtRisk = props.value === 'child_safety';
  const options = REPORT_REASONS.map((value) => ({
    value,
    label: t(`safety.reasons.${value}`),
    description:
      isChildAtRisk && value === 'child_safety' ? t('safety.report.emergency') : undefined,
  }));

  return <RadioGroup {...props} label={t('safety.report.reason')} options={options} />;
}
