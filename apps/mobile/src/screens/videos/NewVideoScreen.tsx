import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Screen } from '@/components/ui/Screen';
import { NewVideoForm } from '@/components/videos/NewVideoForm';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { useAppSelector } from '@/store/hooks';

/** A stack screen, because iOS drops a modal that opens while its picker is still closing. */
export function NewVideoScreen() {
  const { t } = useTranslation();
  const draft = useAppSelector(selectVideoDraft);
  const header = <ScreenHeader title={t('videos.details.newTitle')} />;

  if (!draft?.clip) return <Screen header={header}>{null}</Screen>;
  return <NewVideoForm key={draft.id} draft={draft} clip={draft.clip} header={header} />;
}
