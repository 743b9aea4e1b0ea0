import type { WeightEntry } from '@drawline/core/records';
import { createWeightSchema, fromKg, WEIGHT_SPECS } from '@drawline/core/weight';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDatabase } from '../../../data/database/hooks';
import { deleteRecord } from '../../../data/database/record-store';
import { useSettings } from '../../../data/settings/hooks';
import { saveWeightEntry } from '../../../data/weights/weight-store';
import { useServices } from '../../../services/services-context';
import { AmountField } from '../../../ui/fields/AmountField';
import { EntryTimeField } from '../EntryFields';
import { EntrySheet } from '../EntrySheet';
import { createPastInstantSchema } from '../form-schemas';

interface WeightSheetProps {
  /** Null adds an entry. */
  entry: WeightEntry | null;
  onClose: () => void;
}

export function WeightSheet({ entry, onClose }: WeightSheetProps): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const { unitsWeight: unit } = useSettings();
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount: createWeightSchema(unit), at: createPastInstantSchema(clock) }),
    ),
    defaultValues: {
      amount: entry ? String(fromKg(entry.kg, unit)) : '',
      at: entry?.at ?? clock.getNow(),
    },
  });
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
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            ref={field.ref}
            label="Weight"
            spec={WEIGHT_SPECS[unit]}
            autoFocus={entry === null}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <EntryTimeField />
    </EntrySheet>
  );
}
