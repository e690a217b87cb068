import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useReplaceShareLinkMutation } from '@/services/profile/profileApi';

import { CopyLinkRow } from './CopyLinkRow';

export function ShareLinkActions({ url }: { url: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const showError = useShowError();
  const [replaceShareLink, { isLoading: isReplacing }] = useReplaceShareLinkMutation();

  async function confirmLinkReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('share.replace.title'),
      message: t('share.replace.message'),
      confirmLabel: t('share.replace.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await replaceShareLink();
    if (error) showError(error);
    else toast.showSuccess(t('share.replace.done'));
  }

  return (
    <ListGroup>
      <CopyLinkRow url={url} />
      <ListRow
        icon={RefreshCw}
        title={t('share.replace.action')}
        description={t('share.replace.description')}
        trailing={isReplacing ? <Spinner /> : null}
        onPress={isReplacing ? undefined : confirmLinkReplacement}
      />
    </ListGroup>
  );
}
