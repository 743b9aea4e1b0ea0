import { AMOUNT_SPECS } from '@drawline/core/amounts';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { AmountField } from '../../ui/fields/AmountField';
import { BlendFields } from '../draw/BlendFields';
import { getReferenceShelfLifeDays } from './compound-name';
import { CompoundField } from './CompoundField';
import type { VialFormValues } from './vial-schema';

const AMOUNT_FIELDS = [
  { name: 'vialMg', label: 'Vial' },
  { name: 'waterMl', label: 'Water' },
] as const;

export interface ContentsCardProps {
  /** False for a saved vial, whose expiry must not move when it is renamed. */
  prefillsShelfLife?: boolean;
}

export function ContentsCard({ prefillsShelfLife }: ContentsCardProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<VialFormValues>();

  /** Leaves a shelf life that the user has set. */
  function prefillShelfLife(previousName: string, name: string): void {
    if (getValues('shelfLifeDays') !== String(getReferenceShelfLifeDays(previousName))) return;
    setValue('shelfLifeDays', String(getReferenceShelfLifeDays(name)));
  }

  return (
    <Card>
      <Controller
        control={control}
        name="compoundName"
        render={({ field, fieldState }) => (
          <CompoundField
            name={field.value}
            error={fieldState.error?.message}
            onChange={(name) => {
              if (prefillsShelfLife) prefillShelfLife(field.value, name);
              field.onChange(name);
            }}
          />
        )}
      />
      <View className="flex-row gap-3">
        {AMOUNT_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            // The dose is validated against the vial amount.
            rules={{ deps: 'dose' }}
            render={({ field, fieldState }) => (
              <AmountField
                label={label}
                spec={AMOUNT_SPECS[name]}
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                className="flex-1"
              />
            )}
          />
        ))}
      </View>
      <Controller
        control={control}
        name="blend"
        render={({ field, formState }) => (
          <View className="-mb-2">
            <BlendFields
              value={field.value}
              isSubmitted={formState.isSubmitted}
              onChange={field.onChange}
            />
          </View>
        )}
      />
    </Card>
  );
}
