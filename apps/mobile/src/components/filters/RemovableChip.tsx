import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      label={label}
      aria-label={t('common.actions.removeItem', { label })}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}
