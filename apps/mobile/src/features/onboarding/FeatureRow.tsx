import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function FeatureRow({ icon, title, message }: FeatureRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-brandSoft">
        <Icon icon={icon} color="brand" />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
