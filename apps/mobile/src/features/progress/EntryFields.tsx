import type { EpochMs } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useCurrentTime } from '../../data/current-time';
import { PastDateTimeField } from '../../ui/fields/PastDateTimeField';
import { TextField } from '../../ui/fields/TextField';

/** Edits the `at` field of the enclosing `EntrySheet`. */
export function EntryTimeField({ onChange }: { onChange?: () => void }): ReactElement {
  const { today, timeZone } = useCurrentTime();
  const { field, fieldState } = useController<{ at: EpochMs }>({ name: 'at' });
  return (
    <PastDateTimeField
      value={field.value}
      today={today}
      timeZone={timeZone}
      error={fieldState.error?.message}
      onChange={(at) => {
        field.onChange(at);
        onChange?.();
      }}
    />
  );
}

/** Edits the `note` field of the enclosing `EntrySheet`. */
export function EntryNoteField(): ReactElement {
  const { field, fieldState } = useController<{ note: string }>({ name: 'note' });
  return (
    <TextField
      ref={field.ref}
      label="Note"
      placeholder="Optional"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
