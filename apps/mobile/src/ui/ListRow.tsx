import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export const LIST_ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface ListRowProps extends ListRowContentProps {
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRowContent({
  title,
  subtitle,
  icon,
  isDestructive = false,
}: ListRowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'brand'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'ink'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({ trailing, onPress, ...contentProps }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={LIST_ROW_CLASS}>
        <ListRowContent {...contentProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${LIST_ROW_CLASS} active:opacity-60`}
    >
      <ListRowContent {...contentProps} />
      {trailing}
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}
