import { isSevere, SEVERITIES } from '@drawline/core/side-effects';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useDatabase } from '../../../data/database/hooks';
import { deleteRecord } from '../../../data/database/record-store';
import { saveSideEffect, type SideEffectEntry } from '../../../data/side-effects/side-effect-store';
import { useServices } from '../../../services/services-context';
import { Field } from '../../../ui/fields/Field';
import { SegmentedControl } from '../../../ui/fields/SegmentedControl';
import { TextField } from '../../../ui/fields/TextField';
import { playStepHaptic } from '../../../ui/haptics';
import { Notice } from '../../../ui/Notice';
import { EntryNoteField } from '../EntryFields';
import { EntrySheet } from '../EntrySheet';
import { createSideEffectSchema } from './side-effect-schema';
import { TimeAndDoseFields } from './TimeAndDoseFields';

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: String(value) }));

interface SideEffectSheetProps {
  /** Null adds an entry. */
  entry: SideEffectEntry | null;
  onClose: () => void;
}

export function SideEffectSheet({ entry, onClose }: SideEffectSheetProps): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const form = useForm({
    resolver: zodResolver(createSideEffectSchema(clock)),
    defaultValues: {
      symptom: entry?.symptom ?? '',
      severity: entry?.severity ?? null,
      at: entry?.at ?? clock.getNow(),
      link: entry ? entry.linkedDose : ('default' as const),
      note: entry?.note ?? '',
    },
  });
  return (
    <EntrySheet
      entryName="side effect"
      form={form}
      onSave={(values) =>
        database.write((transaction) => saveSideEffect(transaction, entry?.id ?? null, values))
      }
      onDelete={
        entry &&
        (() => database.write((transaction) => deleteRecord(transaction, 'sideEffect', entry.id)))
      }
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="symptom"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Symptom"
            placeholder="Such as nausea or redness"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="severity"
        render={({ field, fieldState }) => (
          <>
            <Field
              label="Severity"
              hint="1 is very mild and 5 is very severe."
              error={fieldState.error?.message}
            >
              <SegmentedControl
                accessibilityLabel="Severity"
                options={SEVERITY_OPTIONS}
                value={field.value}
                onChange={(severity) => {
                  playStepHaptic();
                  field.onChange(severity);
                }}
              />
            </Field>
            {field.value !== null && isSevere(field.value) && (
              <Notice message="Nobody monitors what you record here. For a severe or worsening symptom, contact a clinician or emergency services." />
            )}
          </>
        )}
      />
      <TimeAndDoseFields />
      <EntryNoteField />
    </EntrySheet>
  );
}
