import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl, type SegmentOption } from '../../ui/fields/SegmentedControl';
import type { CalculatorMode, InputsChangeHandler } from './calculator-inputs';

const MIXED_VIAL_OPTIONS: SegmentOption<CalculatorMode>[] = [
  { value: 'units', label: 'Units to draw' },
  { value: 'dose', label: 'Dose from units' },
];
const ALL_OPTIONS: SegmentOption<CalculatorMode>[] = [
  ...MIXED_VIAL_OPTIONS,
  { value: 'water', label: 'Water to add' },
];

interface ModeSwitchProps {
  mode: CalculatorMode;
  /** A vial that is already mixed has no water to choose. */
  isMixed: boolean;
  onChange: InputsChangeHandler;
}

export const ModeSwitch = memo(function ModeSwitch({
  mode,
  isMixed,
  onChange,
}: ModeSwitchProps): ReactElement {
  return (
    <View className="bg-card px-4 pb-1 pt-3">
      <SegmentedControl
        accessibilityLabel="What to calculate"
        options={isMixed ? MIXED_VIAL_OPTIONS : ALL_OPTIONS}
        value={mode}
        onChange={(selectedMode) => onChange({ mode: selectedMode })}
      />
    </View>
  );
});
