import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Screen } from '@/components/ui/Screen';
import { MomentEditor } from '@/components/videos/moments/MomentEditor';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { useAppSelector } from '@/store/hooks';

export function MomentEditorScreen() {
  const { t } = useTranslation();
  const draft = useAppSelector(selectVideoDraft);
  const header = <ScreenHeader title={t('moments.choose')} />;

  // The draft is gone while the screen closes.
  if (draft === null) return <Screen header={header}>{null}</Screen>;
  return <MomentEditor key={draft.id} draft={draft} header={header} />;
}
