import { calculateDraw } from '@drawline/core/draw';
import type { DoseLog } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCurrentTime } from '../../data/current-time';
import { useDoseContext } from '../../data/dose-logs/hooks';
import { useDeleteDoseLog } from '../../parts/dose/use-delete-dose-log';
import { useSaveDose } from '../../parts/dose/use-save-dose';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { noteSchema } from '../../ui/fields/entry-schemas';
import { FieldError } from '../../ui/fields/Field';
import { IconButton } from '../../ui/IconButton';
import { goBack } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { QueryState } from '../../ui/ScreenStates';
import { useAsyncAction } from '../../ui/use-async-action';
import { requestCountsAs } from './CountsAsField';
import { createDoseFormSchema, type DoseFormFields } from './dose-form-schema';
import { resolveDoseForm, toScheduledFor } from './dose-form-state';
import { DoseFields } from './DoseFields';

interface DoseFormProps {
  title: string;
  initialFields: Omit<DoseFormFields, 'dose' | 'countsAs'>;
  editedLog?: DoseLog;
  linkedOccurrenceAt?: EpochMs | null;
}

export function DoseForm({
  title,
  initialFields,
  editedLog,
  linkedOccurrenceAt = null,
}: DoseFormProps): ReactElement {
  const { clock, createUuid } = useServices();
  const currentTime = useCurrentTime();
  const saveDose = useSaveDose();
  // With one id for the form's lifetime, a repeated save cannot write a second log.
  const [id] = useState(() => editedLog?.id ?? createUuid());
  const { control, formState, handleSubmit, setError } = useForm<DoseFormFields>({
    defaultValues: { ...initialFields, dose: null, countsAs: null },
    mode: 'onChange',
    resolver: zodResolver(createDoseFormSchema(clock), undefined, { raw: true }),
  });
  const [courseId, vialId, takenAt, dose, countsAs] = useWatch({
    control,
    name: ['courseId', 'vialId', 'takenAt', 'dose', 'countsAs'],
  });
  const contextQuery = useDoseContext({ id, courseId, vialId, takenAt });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const saveAction = useAsyncAction(handleSubmit(saveFields));
  const deleteAction = useDeleteDoseLog(closeForm);

  function closeForm(): void {
    disableDiscardGuard();
    goBack();
  }

  async function saveFields(fields: DoseFormFields): Promise<void> {
    const context = contextQuery.data;
    if (!context) return;
    const { vial, solution } = context;
    const state = resolveDoseForm(fields, context, linkedOccurrenceAt, clock.getNow());
    const { doseMcg } = state;
    if (doseMcg === null) return;
    const { verdict } = calculateDraw({ ...solution, doseMcg, syringeMl: vial.syringeMl });
    if (verdict === 'more-than-vial') {
      setError('dose.amount', { message: 'More than the whole vial.' });
      return;
    }
    const selectedCountsAs =
      state.countsAs.value ??
      (await requestCountsAs(state.countsAs.options, state.takenAt, currentTime));
    if (selectedCountsAs === null) return;
    const input = {
      id,
      courseId: vial.courseId,
      vialId: vial.id,
      doseMcg,
      takenAt: state.takenAt,
      scheduledFor: toScheduledFor(selectedCountsAs, context),
      siteId: fields.siteId,
      note: noteSchema.parse(fields.note),
    };
    await saveDose(input, { onSaved: closeForm });
  }

  return (
    <Screen
      title={title}
      navigation="close"
      headerActions={
        editedLog && (
          <IconButton
            icon={Trash2}
            accessibilityLabel="Delete dose"
            color="onBar"
            onPress={() => deleteAction.run(editedLog)}
          />
        )
      }
      footer={
        <>
          {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
            <FieldError message="Not saved. Check the marked fields." />
          )}
          <Button
            label="Save dose"
            disabled={!contextQuery.isSuccess || contextQuery.isPlaceholderData}
            isBusy={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <QueryState query={contextQuery}>
        {(context) => (
          <DoseFields
            control={control}
            context={context}
            state={resolveDoseForm(
              { dose, takenAt, countsAs },
              context,
              linkedOccurrenceAt,
              currentTime.now,
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
