import { SYRINGES } from '@drawline/core/draw';
import type { SyringeMl } from '@drawline/core/records';
import { memo, type ReactElement } from 'react';
import { Field } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';

interface SyringePickerProps {
  value: SyringeMl;
  onChange: (syringeMl: SyringeMl) => void;
  /** A locked size still calls `onChange`, so that the caller can open the Paywall. */
  isLocked?: (syringeMl: SyringeMl) => boolean;
  hint?: string;
}

export const SyringePicker = memo(function SyringePicker({
  value,
  onChange,
  isLocked,
  hint,
}: SyringePickerProps): ReactElement {
  const options = SYRINGES.map(({ syringeMl }) => ({
    value: syringeMl,
    label: `${syringeMl} mL`,
    isLocked: isLocked?.(syringeMl),
  }));
  return (
    <Field label="Syringe" hint={hint}>
      <SegmentedControl
        accessibilityLabel="Syringe"
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
});
