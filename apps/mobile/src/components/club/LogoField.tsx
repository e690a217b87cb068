import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

import type { LogoUpload } from './useLogoUpload';

interface LogoFieldProps {
  clubName: string;
  logo: LogoUpload;
  error?: string;
}

export function LogoField({ clubName, logo, error }: LogoFieldProps) {
  const { t } = useTranslation();

  return (
    <Field error={error}>
      <View className="flex-row items-center gap-4">
        <Avatar variant="logo" name={clubName} uri={logo.uri} size={88} />
        <View className="flex-1">
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={t(logo.uri === null ? 'club.editor.addLogo' : 'club.editor.changeLogo')}
            busy={logo.isUploading}
            className="px-2"
            onPress={logo.pickLogo}
          />
          {logo.uri !== null && (
            <Button
              variant="tertiary"
              label={t('club.editor.removeLogo')}
              onPress={logo.removeLogo}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
