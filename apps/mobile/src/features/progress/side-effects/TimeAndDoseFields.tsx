import { DEFAULT_LINK_WINDOW_HOURS } from '@drawline/core/side-effects';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCurrentTime } from '../../../data/current-time';
import { useDatabaseQuery } from '../../../data/database/hooks';
import {
  LINKABLE_DOSE_DAYS,
  readDoseLinkOptions,
} from '../../../data/side-effects/side-effect-store';
import { SelectField } from '../../../ui/fields/SelectField';
import { formatDateTime } from '../../../ui/format/dates';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { EntryTimeField } from '../EntryFields';
import type { SideEffectFields } from './side-effect-schema';
import { describeDose } from './side-effect-text';

/** Edits `at` and `link`. A link that equals the default follows the time, and any other link stays. */
export function TimeAndDoseFields(): ReactElement {
  const currentTime = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const at = useWatch<SideEffectFields, 'at'>({ name: 'at' });
  const { field, fieldState } = useController<SideEffectFields, 'link'>({ name: 'link' });
  const optionsQuery = useDatabaseQuery({
    key: ['dose-link-options', at],
    topics: ['doseLog', 'vial'],
    read: (orm) => readDoseLinkOptions(orm, at),
    keepsPreviousData: true,
  });
  const { doses, defaultDose } = optionsQuery.data ?? { doses: [], defaultDose: null };
  const linkedDose = field.value === 'default' ? defaultDose : field.value;
  const isDefaultLink = linkedDose?.log.id === defaultDose?.log.id;

  return (
    <>
      <EntryTimeField onChange={() => field.onChange(isDefaultLink ? 'default' : linkedDose)} />
      <SelectField
        label="Linked dose"
        valueText={linkedDose && describeDose(linkedDose)}
        placeholder="None"
        hint={
          linkedDose
            ? `Taken: ${formatDateTime(linkedDose.log.takenAt, currentTime)}`
            : `By default, the last dose in the ${DEFAULT_LINK_WINDOW_HOURS} hours before.`
        }
        error={optionsQuery.isError ? 'Your doses could not be loaded.' : fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Linked dose"
          message={`Doses in the ${LINKABLE_DOSE_DAYS} days before the side effect. A link records the timing, not the cause.`}
          options={[
            { value: null, title: 'None' },
            ...doses.map((dose) => ({
              value: dose.log.id,
              title: describeDose(dose),
              subtitle: formatDateTime(dose.log.takenAt, currentTime),
            })),
          ]}
          value={linkedDose?.log.id ?? null}
          onChange={(logId) => field.onChange(doses.find(({ log }) => log.id === logId) ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
