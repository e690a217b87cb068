import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ApiError } from '@/services/http/apiError';

export function RefusalNotice({ refusal, action }: { refusal: ApiError; action: Action }) {
  const { t } = useTranslation();
  const fieldMessages = uniq(Object.values(refusal.fieldErrors ?? {})).join('\n');

  return (
    <Notice
      tone="error"
      title={t('profile.draft.refusedTitle')}
      message={fieldMessages || refusal.detail || t('requests.errors.unexpected')}
      action={action}
    />
  );
}
