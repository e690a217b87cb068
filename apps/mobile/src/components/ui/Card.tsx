import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { Pressable, View, type ViewProps } from 'react-native';

const getCardClasses = tva({
  base: 'gap-3 border border-border bg-surface p-4',
  variants: { isPressable: { true: 'active:opacity-60' } },
});

interface CardProps extends ViewProps {
  /** Makes the card a button, in which case it must contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps) {
  const classes = getCardClasses({ isPressable: onPress !== undefined, class: className });
  if (onPress === undefined) return <View className={classes} {...props} />;
  return <Pressable role="button" className={classes} onPress={onPress} {...props} />;
}
