import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
