import { AMOUNT_SPECS } from '@drawline/core/amounts';
import type { DoseUnit } from '@drawline/core/records';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { DoseInput } from '../../parts/draw/DoseInput';
import { AmountField } from '../../ui/fields/AmountField';
import { Field } from '../../ui/fields/Field';
import { IconButton } from '../../ui/IconButton';
import type { PlungerControl } from '../../ui/syringe/PlungerDragArea';
import type { CalculatorInputs, InputsChangeHandler } from './calculator-inputs';

const FIELD_LABELS = { vialMg: 'Vial', waterMl: 'Water', units: 'Draw' };

interface AmountFieldsProps {
  inputs: CalculatorInputs;
  onChange: InputsChangeHandler;
  /** Makes the vial amount and the water read-only. */
  isMixed: boolean;
  onStep?: PlungerControl['onStep'];
}

/** The fields that the current mode needs. */
export function AmountFields({
  inputs,
  onChange,
  isMixed,
  onStep,
}: AmountFieldsProps): ReactElement {
  const setDoseUnit = useCallback((doseUnit: DoseUnit) => onChange({ doseUnit }), [onChange]);
  return (
    <>
      <View className="flex-row gap-3">
        <InputField name="vialMg" value={inputs.vialMg} onChange={onChange} readOnly={isMixed} />
        {inputs.mode !== 'water' && (
          <InputField
            name="waterMl"
            value={inputs.waterMl}
            onChange={onChange}
            readOnly={isMixed}
          />
        )}
      </View>
      {inputs.mode === 'dose' ? (
        <View className="flex-row gap-3">
          <InputField name="units" value={inputs.units} onChange={onChange} />
          <StepButtons onStep={onStep} />
        </View>
      ) : (
        <DoseInput
          value={inputs.dose}
          onChangeText={(dose) => onChange({ dose })}
          unit={inputs.doseUnit}
          onUnitChange={setDoseUnit}
        />
      )}
    </>
  );
}

interface InputFieldProps {
  name: keyof typeof FIELD_LABELS;
  value: string;
  onChange: InputsChangeHandler;
  readOnly?: boolean;
}

const InputField = memo(function InputField({
  name,
  value,
  onChange,
  readOnly,
}: InputFieldProps): ReactElement {
  return (
    <AmountField
      label={FIELD_LABELS[name]}
      spec={AMOUNT_SPECS[name]}
      value={value}
      onChangeText={(text) => onChange({ [name]: text })}
      readOnly={readOnly}
      className="flex-1"
    />
  );
});

function StepButtons({ onStep }: Pick<AmountFieldsProps, 'onStep'>): ReactElement {
  const sharedProps = { disabled: !onStep, className: 'grow bg-brandSoft' };
  return (
    <Field label="Move one line" className="flex-1">
      <View className="flex-row gap-2">
        <IconButton
          icon={Minus}
          accessibilityLabel="One line less"
          onPress={() => onStep?.(-1)}
          {...sharedProps}
        />
        <IconButton
          icon={Plus}
          accessibilityLabel="One line more"
          onPress={() => onStep?.(1)}
          {...sharedProps}
        />
      </View>
    </Field>
  );
}
