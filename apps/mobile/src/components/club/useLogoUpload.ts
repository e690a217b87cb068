import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isApiError } from '@/services/http/apiError';
import { useUploadImageMutation } from '@/services/media/mediaApi';

export type LogoUpload = ReturnType<typeof useLogoUpload>;

/** Uploads a logo as soon as it is picked. The club's page changes only when `logoId` is saved. */
export function useLogoUpload(savedUrl: string | null, onChange: (logoId: string | null) => void) {
  const { t } = useTranslation();
  const { photoPicker, uploadFiles } = useDevice();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [uploadImage, { isLoading: isUploading }] = useUploadImageMutation();
  // Undefined while the logo is unchanged, and null once it is removed.
  const [editedUri, setEditedUri] = useState<string | null>();

  async function pickLogo(): Promise<void> {
    try {
      const uri = await photoPicker.pickLogo();
      if (uri === null) return;
      const image = await uploadImage(await uploadFiles.createImageFormData(uri)).unwrap();
      setEditedUri(uri);
      onChange(image.id);
    } catch (error) {
      toast.showError(isApiError(error) ? getErrorMessage(error) : t('club.editor.logoError'));
    }
  }

  function removeLogo(): void {
    setEditedUri(null);
    onChange(null);
  }

  return { uri: editedUri === undefined ? savedUrl : editedUri, isUploading, pickLogo, removeLogo };
}
