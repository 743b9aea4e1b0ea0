import { MAX_NOTE_LENGTH, type Vial } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { useCurrentTime } from '../../data/current-time';
import type { StoredDoseContext } from '../../data/dose-logs/dose-context';
import { DoseInput } from '../../parts/draw/DoseInput';
import { DrawCard } from '../../parts/draw/DrawCard';
import { SiteField } from '../../parts/sites/SiteField';
import { Card } from '../../ui/Card';
import { PastDateTimeField } from '../../ui/fields/PastDateTimeField';
import { TextField } from '../../ui/fields/TextField';
import { CountsAsField } from './CountsAsField';
import type { DoseFormFields } from './dose-form-schema';
import type { DoseFormState } from './dose-form-state';
import { DoseNotices } from './DoseNotices';
import { VialField } from './VialField';

interface DoseFieldsProps {
  control: Control<DoseFormFields>;
  state: DoseFormState;
  context: StoredDoseContext;
}

export function DoseFields({ control, state, context }: DoseFieldsProps): ReactElement {
  const { today, timeZone } = useCurrentTime();
  const courseId = useController({ control, name: 'courseId' });
  const vialId = useController({ control, name: 'vialId' });
  const dose = useController({ control, name: 'dose' });
  const takenAt = useController({ control, name: 'takenAt' });
  const countsAs = useController({ control, name: 'countsAs' });
  const siteId = useController({ control, name: 'siteId' });
  const note = useController({ control, name: 'note' });
  const { errors, isSubmitted } = useFormState({ control });
  const { vial, solution, remainingMl, previousLog } = context;

  function selectVial(selectedVial: Vial): void {
    vialId.field.onChange(selectedVial.id);
    if (selectedVial.courseId === vial.courseId) return;
    courseId.field.onChange(selectedVial.courseId);
    // An amount typed for one compound must not carry over to another.
    dose.field.onChange(null);
    countsAs.field.onChange(null);
  }

  function changeTakenAt(instant: EpochMs): void {
    takenAt.field.onChange(instant);
    countsAs.field.onChange(null);
  }

  return (
    <>
      <DoseNotices state={state} context={context} />
      <Card>
        <VialField vial={vial} onChange={selectVial} />
        <DoseInput
          ref={dose.field.ref}
          value={state.dose.amount}
          unit={state.dose.unit}
          error={isSubmitted ? errors.dose?.amount?.message : undefined}
          onChangeText={(amount) => dose.field.onChange({ ...state.dose, amount })}
          onUnitChange={(unit) => dose.field.onChange({ ...state.dose, unit })}
        />
      </Card>
      <DrawCard
        dose={state.doseMcg === null ? null : { ...solution, doseMcg: state.doseMcg }}
        syringeMl={vial.syringeMl}
        blend={vial.blend}
        remainingMl={remainingMl}
        previousDose={previousLog}
      />
      <Card>
        <PastDateTimeField
          value={state.takenAt}
          today={today}
          timeZone={timeZone}
          error={takenAt.fieldState.error?.message}
          onChange={changeTakenAt}
        />
        <CountsAsField
          {...state.countsAs}
          takenAt={state.takenAt}
          onChange={countsAs.field.onChange}
        />
        <SiteField value={siteId.field.value} onChange={siteId.field.onChange} />
        <TextField
          ref={note.field.ref}
          label="Note"
          multiline
          hint={`Optional, up to ${MAX_NOTE_LENGTH} characters.`}
          error={note.fieldState.error?.message}
          value={note.field.value}
          onChangeText={note.field.onChange}
        />
      </Card>
    </>
  );
}
