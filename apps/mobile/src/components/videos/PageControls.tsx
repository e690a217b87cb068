import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface PageControlsProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

/** The position in the gallery, with buttons as an alternative to swiping. */
export function PageControls({ pageIndex, pageCount, onPageChange }: PageControlsProps) {
  const { t } = useTranslation();

  return (
    <View className="-mx-2 -my-2 flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={t('videos.gallery.previous')}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <Text variant="strong" aria-live="polite">
        {t('videos.gallery.position', { position: pageIndex + 1, total: pageCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('videos.gallery.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </View>
  );
}
