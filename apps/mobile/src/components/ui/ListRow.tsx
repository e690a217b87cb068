import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowText } from './RowText';
import { Text } from './Text';

const CONTENT_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2.5';

interface ListRowProps {
  title: string;
  description?: string;
  /** Secondary text on the right. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={destructive ? 'error' : 'primary'} />}
      <RowText
        title={title}
        description={description}
        color={destructive ? 'error' : 'foreground'}
      />
      {value !== undefined && (
        <Text color="foreground-secondary" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
    </>
  );

  return (
    <View className="flex-row items-center border-b border-border">
      {onPress ? (
        <Pressable
          role="button"
          className={`${CONTENT_CLASSES} active:bg-foreground/10`}
          onPress={onPress}
        >
          {content}
          {trailing === undefined && <Icon icon={ChevronRight} size={18} />}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {Boolean(trailing) && <View className="flex-row items-center pr-2">{trailing}</View>}
    </View>
  );
}

/** An outlined box of rows. The last row supplies the bottom border. */
export function ListGroup({ children }: PropsWithChildren) {
  return <View className="border-x border-t border-border bg-surface">{children}</View>;
}

/** A row of a `ListGroup` with custom content, such as a switch or a segmented control. */
export function ListCell({ children }: PropsWithChildren) {
  return <View className="gap-2 border-b border-border px-4 py-3">{children}</View>;
}
