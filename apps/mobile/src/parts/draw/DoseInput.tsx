import { getDoseSpec } from '@drawline/core/amounts';
import type { DoseUnit } from '@drawline/core/records';
import { memo, type ReactElement } from 'react';
import { AmountField, type AmountFieldProps } from '../../ui/fields/AmountField';
import { SegmentedControl, type SegmentOption } from '../../ui/fields/SegmentedControl';

const UNIT_OPTIONS: SegmentOption<DoseUnit>[] = [
  { value: 'mcg', label: 'mcg' },
  { value: 'mg', label: 'mg' },
];

interface DoseInputProps extends Omit<AmountFieldProps, 'spec' | 'label'> {
  label?: string;
  unit: DoseUnit;
  onUnitChange: (unit: DoseUnit) => void;
}

/** The switch keeps the typed number, so that one tap corrects a wrong unit. */
export function DoseInput({
  label = 'Dose',
  unit,
  onUnitChange,
  ...fieldProps
}: DoseInputProps): ReactElement {
  return (
    <AmountField
      label={label}
      spec={getDoseSpec(unit)}
      adjacentControl={<UnitSwitch unit={unit} onUnitChange={onUnitChange} />}
      {...fieldProps}
    />
  );
}

const UnitSwitch = memo(function UnitSwitch({
  unit,
  onUnitChange,
}: Pick<DoseInputProps, 'unit' | 'onUnitChange'>): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Dose unit"
      options={UNIT_OPTIONS}
      value={unit}
      onChange={onUnitChange}
    />
  );
});
