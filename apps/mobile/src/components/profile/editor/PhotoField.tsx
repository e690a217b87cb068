import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';

interface PhotoFieldProps {
  displayName: string;
  uri: string | null;
  /** Receives the URI of a temporary file, or null when the photo is removed. */
  onChange: (uri: string | null) => void;
}

export function PhotoField({ displayName, uri, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const toast = useToast();

  async function pickPhoto(): Promise<void> {
    try {
      const pickedUri = await photoPicker.pickPhoto();
      if (pickedUri !== null) onChange(pickedUri);
    } catch {
      toast.showError(t('profile.editor.photoError'));
    }
  }

  return (
    <View className="flex-row items-center gap-4">
      <Avatar variant="portrait" name={displayName} uri={uri} size={88} />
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
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
