import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { LIST_ROW_CLASS, ListRowContent } from '../ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  title,
  subtitle,
  trailing,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${LIST_ROW_CLASS} rounded-[10px] border active:opacity-60 ${isSelected ? 'border-brand bg-brandSoft' : 'border-divider bg-card'}`}
    >
      <View
        className={`h-5 w-5 rounded-full ${isSelected ? 'border-[6px] border-brand' : 'border-2 border-outline'}`}
      />
      <ListRowContent title={title} subtitle={subtitle} />
      {trailing}
    </Pressable>
  );
}
