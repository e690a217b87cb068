import compact from 'lodash/compact';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { useAppSelector } from '@/store/hooks';
import { formatDuration } from '@/utils/format';

import { useDiscardVideoDraft } from './useDiscardVideoDraft';

/** Reopens the video that the player was preparing. Renders nothing when there is none. */
export function VideoDraftCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useAppSelector(selectVideoDraft);
  const discardDraft = useDiscardVideoDraft();
  if (draft === null) return null;

  const { source, moments, clip } = draft;
  const facts = compact([
    draft.formValues?.title.trim(),
    source.durationSec !== null &&
      t('videos.draft.source', { duration: formatDuration(source.durationSec) }),
    moments.length > 0 && t('moments.count', { count: moments.length }),
  ]);

  function openDraft() {
    // Both screens return to the Video Manager, also when this card is on Profile.
    navigation.navigate('VideoManager');
    navigation.navigate(clip ? 'NewVideo' : 'MomentEditor');
  }

  return (
    <View className="flex-row items-center border border-dashed border-border-input bg-surface pr-1">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={openDraft}
      >
        <Icon icon={Clapperboard} color="primary" size={24} />
        <View className="flex-1 gap-0.5">
          <Text variant="button" color="primary">
            {t('videos.draft.continue')}
          </Text>
          <Text variant="caption" color="foreground-secondary" numberOfLines={2}>
            {facts.join(' · ')}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Trash}
        label={t('videos.discard.draft.action')}
        color="foreground-secondary"
        onPress={discardDraft}
      />
    </View>
  );
}
