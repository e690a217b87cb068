import {
  getPositionName,
  MAX_POSITION_COUNT,
  type PlayerGenderCategory,
  type Position,
} from '@lucarne/contracts';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';

/** From attack to goal, as on a team sheet. */
const POSITION_ROWS: Position[][] = [['W', 'ST'], ['DM', 'CM', 'AM'], ['FB', 'CB'], ['GK']];

interface PositionButtonProps {
  position: Position;
  name: string;
  selected: boolean;
  disabled: boolean;
  /** Replaces the check mark of a selected position. */
  rank?: number;
  onPress: () => void;
}

function PositionButton({
  position,
  name,
  selected,
  disabled,
  rank,
  onPress,
}: PositionButtonProps) {
  const { t } = useTranslation();
  const stateClasses = selected ? 'border-primary bg-primary-tint' : 'border-border bg-surface';

  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={selected}
      accessibilityHint={rank ? t('profile.positionPicker.rank', { rank }) : undefined}
      disabled={disabled}
      className={`min-h-14 max-w-[44%] flex-1 items-center justify-center border px-1 py-1.5 active:opacity-60 ${stateClasses} ${disabled ? 'opacity-50' : ''}`}
      onPress={onPress}
    >
      <Text variant="button" color={selected ? 'primary' : 'foreground'}>
        {t(`football.positionAbbreviations.${position}`)}
      </Text>
      <Text
        variant="caption"
        color="foreground-secondary"
        className="text-center"
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
      {selected && (
        <View className="absolute right-0 top-0 bg-primary">
          {rank ? <CountBadge count={rank} /> : <Icon icon={Check} color="background" size={16} />}
        </View>
      )}
    </Pressable>
  );
}

interface PositionPickerProps extends FieldProps {
  value: readonly Position[] | null | undefined;
  /** Numbers the positions in the order of their selection, and accepts three at most. */
  ordered?: boolean;
  genderCategory?: PlayerGenderCategory | null;
  onChange: (positions: Position[]) => void;
}

export function PositionPicker({
  value,
  ordered,
  genderCategory,
  onChange,
  ...fieldProps
}: PositionPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const positions = value ?? [];
  const isFull = Boolean(ordered) && positions.length >= MAX_POSITION_COUNT;
  const orderHint = t(isFull ? 'profile.positionPicker.limitHint' : 'profile.positionPicker.hint', {
    max: MAX_POSITION_COUNT,
  });

  return (
    <Field hint={ordered ? orderHint : undefined} {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        className={`border bg-surface-inset ${fieldProps.error ? 'border-error' : 'border-border'}`}
      >
        {POSITION_ROWS.map((row, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row justify-center gap-1.5 p-1.5 ${rowIndex % 2 === 0 ? 'bg-primary/5' : ''}`}
          >
            {row.map((position) => (
              <PositionButton
                key={position}
                position={position}
                name={getPositionName(position, genderCategory, language)}
                selected={positions.includes(position)}
                disabled={isFull && !positions.includes(position)}
                rank={ordered ? positions.indexOf(position) + 1 : undefined}
                onPress={() => onChange(xor(positions, [position]))}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}
