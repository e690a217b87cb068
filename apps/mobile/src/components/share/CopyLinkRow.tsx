import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/useToast';

export function CopyLinkRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const toast = useToast();

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    toast.showSuccess(t('share.copied'));
  }

  return (
    <ListRow
      icon={Copy}
      title={t('share.copy')}
      description={url}
      trailing={null}
      onPress={copyLink}
    />
  );
}
