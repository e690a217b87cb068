import type { PlayerProfile } from '@lucarne/contracts';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import { changePhoto } from '@/services/profile/profileEditing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function PhotoField({ profile }: { profile: PlayerProfile }) {
  const { t } = useTranslation();
  const { photoPicker, uploadFiles } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const photoPath = useAppSelector((state) => state.profileInput.photoPath);
  const uri =
    photoPath === undefined ? profile.photoUrl : photoPath && uploadFiles.resolveUri(photoPath);

  async function pickPhoto(): Promise<void> {
    try {
      const pickedUri = await photoPicker.pickPhoto();
      if (pickedUri !== null) await dispatch(changePhoto(pickedUri));
    } catch {
      toast.showError(t('profile.editor.photoError'));
    }
  }

  return (
    <View className="flex-row items-center gap-4">
      <Avatar variant="portrait" name={profile.displayName} uri={uri} size={88} />
      <View className="flex-1 gap-1.5">
        <Button
          variant="secondary"
          icon={Camera}
          label={t(uri === null ? 'profile.editor.addPhoto' : 'profile.editor.changePhoto')}
          className="px-2"
          onPress={pickPhoto}
        />
        {uri === null ? (
          <Text variant="caption" color="foreground-secondary">
            {t('profile.editor.photoHint')}
          </Text>
        ) : (
          <Button
            variant="tertiary"
            label={t('profile.editor.removePhoto')}
            onPress={() => dispatch(changePhoto(null))}
          />
        )}
      </View>
    </View>
  );
}
