import type { PlayerDetail } from '@lucarne/contracts';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function listSteps(player: PlayerDetail) {
  return [
    { name: 'photo', icon: Camera, field: 'photoId', isDone: player.photoUrl !== null },
    { name: 'video', icon: Clapperboard, field: null, isDone: player.hasVideo },
    {
      name: 'career',
      icon: Shield,
      field: 'careerEntries',
      isDone: player.careerEntries.length > 0,
    },
    { name: 'height', icon: Ruler, field: 'heightCm', isDone: player.heightCm !== null },
    { name: 'objectives', icon: Target, field: 'objectives', isDone: player.objectives !== '' },
  ] as const;
}

/** One line that opens the list of what the profile lacks. Renders nothing for a complete profile. */
export function ProfileChecklist({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const steps = listSteps(player);
  const missingSteps = steps.filter((step) => !step.isDone);
  if (missingSteps.length === 0) return null;

  // The required fields count as one more step, which every displayed profile has done.
  const totalCount = steps.length + 1;
  const doneCount = totalCount - missingSteps.length;

  const actions = missingSteps.map(({ name, icon, field }) => ({
    icon,
    label: t(`profile.completion.${name}.title`),
    description: t(`profile.completion.${name}.description`),
    onPress: () =>
      field === null
        ? navigation.navigate('VideoManager')
        : navigation.navigate('ProfileEditor', { field }),
  }));
  const title = t('profile.completion.title');

  return (
    <ListGroup>
      <ListRow
        icon={ListChecks}
        title={title}
        value={t('profile.completion.progress', { doneCount, totalCount })}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </ListGroup>
  );
}
