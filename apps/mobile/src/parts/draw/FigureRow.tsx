import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

export const FigureRow = memo(function FigureRow({
  label,
  value,
}: {
  label: string;
  value?: string;
}): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="caption" color="muted" className="shrink">
        {label}
      </Text>
      <Text variant="monoCaptionStrong" className="shrink">
        {value ?? '–'}
      </Text>
    </View>
  );
});
