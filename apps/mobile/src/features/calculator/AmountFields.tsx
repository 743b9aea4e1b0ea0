import { AMOUNT_SPECS } from '@drawline/core/amounts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DoseInput } from '../../parts/draw/DoseInput';
import { AmountField } from '../../ui/fields/AmountField';
import { Field } from '../../ui/fields/Field';
import { IconButton } from '../../ui/IconButton';
import type { PlungerControl } from '../../ui/syringe/PlungerDragArea';
import type { CalculatorInputs, InputsChangeHandler } from './calculator-inputs';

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
  return (
    <>
      <View className="flex-row gap-3">
        <AmountField
          label="Vial"
          spec={AMOUNT_SPECS.vialMg}
          value={inputs.vialMg}
          onChangeText={(vialMg) => onChange({ vialMg })}
          readOnly={isMixed}
          className="flex-1"
        />
        {inputs.mode !== 'water' && (
          <AmountField
            label="Water"
            spec={AMOUNT_SPECS.waterMl}
            value={inputs.waterMl}
            onChangeText={(waterMl) => onChange({ waterMl })}
            readOnly={isMixed}
            className="flex-1"
          />
        )}
      </View>
      {inputs.mode === 'dose' ? (
        <View className="flex-row gap-3">
          <AmountField
            label="Draw"
            spec={AMOUNT_SPECS.units}
            value={inputs.units}
            onChangeText={(units) => onChange({ units })}
            className="flex-1"
          />
          <Field label="Move one line" className="flex-1">
            <View className="flex-row gap-2">
              <IconButton
                icon={Minus}
                accessibilityLabel="One line less"
                disabled={!onStep}
                onPress={() => onStep?.(-1)}
                className="grow bg-brandSoft"
              />
              <IconButton
                icon={Plus}
                accessibilityLabel="One line more"
                disabled={!onStep}
                onPress={() => onStep?.(1)}
                className="grow bg-brandSoft"
              />
            </View>
          </Field>
        </View>
      ) : (
        <DoseInput
          value={inputs.dose}
          onChangeText={(dose) => onChange({ dose })}
          unit={inputs.doseUnit}
          onUnitChange={(doseUnit) => onChange({ doseUnit })}
        />
      )}
    </>
  );
}
