import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';

import type { ApplicantSelection } from './useApplicantSelection';

export function SelectionHeader({ selection }: { selection: ApplicantSelection }) {
  const { t } = useTranslation();
  return (
    <Header
      title={t('applicants.selection.count', { count: selection.applications.length })}
      actions={
        <Button
          variant="tertiary"
          label={t('applicants.selection.selectAll')}
          busy={selection.isSelectingAll}
          className="max-w-[45%]"
          onPress={selection.selectAll}
        />
      }
      onClose={selection.endSelection}
    />
  );
}
