import type { WeightUnit } from '@drawline/core/weight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl, type SegmentOption } from '../ui/fields/SegmentedControl';

const UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

interface WeightUnitSwitchProps {
  value: WeightUnit;
  onChange: (unit: WeightUnit) => void;
}

export function WeightUnitSwitch(props: WeightUnitSwitchProps): ReactElement {
  return (
    <View className="w-28">
      <SegmentedControl accessibilityLabel="Weight unit" options={UNIT_OPTIONS} {...props} />
    </View>
  );
}
