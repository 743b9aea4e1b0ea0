import type { WeightEntry } from '@drawline/core/records';
import { createWeightSchema, fromKg, WEIGHT_SPECS, type WeightUnit } from '@drawline/core/weight';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useDatabase } from '../../../data/database/hooks';
import { deleteRecord } from '../../../data/database/record-store';
import { useSettings } from '../../../data/settings/hooks';
import { saveWeightEntry } from '../../../data/weights/weight-store';
import { WeightUnitSwitch } from '../../../parts/WeightUnitSwitch';
import { useServices } from '../../../services/services-context';
import { AmountField } from '../../../ui/fields/AmountField';
import { createPastInstantSchema } from '../../../ui/fields/entry-schemas';
import { Field } from '../../../ui/fields/Field';
import { EntryTimeField } from '../EntryFields';
import { EntrySheet } from '../EntrySheet';

interface WeightSheetProps {
  /** Null adds an entry. */
  entry: WeightEntry | null;
  onClose: () => void;
}

export function WeightSheet({ entry, onClose }: WeightSheetProps): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const [unit, setUnit] = useState(useSettings().unitsWeight);
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount: createWeightSchema(unit), at: createPastInstantSchema(clock) }),
    ),
    defaultValues: {
      amount: entry ? String(fromKg(entry.kg, unit)) : '',
      at: entry?.at ?? clock.getNow(),
    },
  });

  // The typed number stays, so that one tap corrects a wrong unit.
  function changeUnit(nextUnit: WeightUnit): void {
    setUnit(nextUnit);
    form.clearErrors('amount');
  }

  return (
    <EntrySheet
      entryName="weight"
      form={form}
      onSave={(values) =>
        database.write((transaction) => saveWeightEntry(transaction, entry, { ...values, unit }))
      }
      onDelete={
        entry &&
        (() => database.write((transaction) => deleteRecord(transaction, 'weightEntry', entry.id)))
      }
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <Controller
          control={form.control}
          name="amount"
          render={({ field, fieldState }) => (
            <AmountField
              ref={field.ref}
              label="Weight"
              className="flex-1"
              spec={WEIGHT_SPECS[unit]}
              autoFocus={entry === null}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Field label="Unit">
          <WeightUnitSwitch value={unit} onChange={changeUnit} />
        </Field>
      </View>
      <EntryTimeField />
    </EntrySheet>
  );
}
