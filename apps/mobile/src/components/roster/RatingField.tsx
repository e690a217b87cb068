import { MAX_RATING } from '@lucarne/contracts';
import range from 'lodash/range';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { useThemeColors } from '@/theme/ThemeProvider';

interface RatingFieldProps {
  /** 0 for no rating. */
  value: number;
  /** Receives null when the selected star is pressed again. */
  onChange: (rating: number | null) => void;
}

export function RatingField({ value, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const label = t('roster.rating.label');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {range(1, MAX_RATING + 1).map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('roster.rating.value', { rating })}
            aria-checked={rating === value}
            className="h-12 flex-1 items-center justify-center active:opacity-60"
            onPress={() => onChange(rating === value ? null : rating)}
          >
            <Star
              size={34}
              strokeWidth={1.5}
              color={rating <= value ? colors.primary : colors['border-input']}
              fill={rating <= value ? colors.primary : 'none'}
            />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
