import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { LIST_ROW_CLASS, ListRowContent } from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because a native switch is smaller than the 44 pt touch target. */
export function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${LIST_ROW_CLASS} active:opacity-60`}
    >
      <ListRowContent {...contentProps} />
      <View
        className={`w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-brand' : 'items-start bg-outline'} ${disabled ? 'opacity-40' : ''}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
