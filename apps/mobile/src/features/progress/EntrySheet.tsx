import { FREE_HISTORY_DAYS } from '@drawline/core/plans';
import type { EpochMs } from '@drawline/core/time';
import { capitalize } from 'es-toolkit/string';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useHistoryLimit } from '../../data/plans/hooks';
import { Button } from '../../ui/Button';
import { playSaveHaptic, playWarningHaptic } from '../../ui/haptics';
import { confirmDiscard } from '../../ui/layout/use-discard-guard';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { Sheet } from '../../ui/overlays/Sheet';
import { showToast } from '../../ui/overlays/Toast';
import { useAsyncAction } from '../../ui/use-async-action';

interface EntrySheetProps<Fields extends FieldValues, Values> {
  entryName: 'weight' | 'photo' | 'side effect';
  form: UseFormReturn<Fields, unknown, Values>;
  onSave: (values: Values) => Promise<void>;
  /** Null while the entry is new. */
  onDelete: (() => Promise<void>) | null;
  onClose: () => void;
  children: ReactNode;
}

/** The form sheet that adds, edits and deletes one progress entry. */
export function EntrySheet<Fields extends FieldValues, Values extends { at: EpochMs }>({
  entryName,
  form,
  onSave,
  onDelete,
  onClose,
  children,
}: EntrySheetProps<Fields, Values>): ReactElement {
  const historyLimit = useHistoryLimit();
  const { isDirty } = form.formState;

  const save = useAsyncAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      playSaveHaptic();
      const isHidden = historyLimit !== null && values.at < historyLimit.firstVisibleAt;
      showToast({
        message: isHidden
          ? `Saved. The free plan shows only the last ${FREE_HISTORY_DAYS} days.`
          : `${capitalize(entryName)} saved`,
      });
      onClose();
    }, playWarningHaptic),
  );

  const deletion = useAsyncAction(
    async (deleteEntry: () => Promise<void>) => {
      const isConfirmed = await requestConfirmation({
        title: `Delete this ${entryName}?`,
        message: 'This cannot be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteEntry();
      showToast({ message: `${capitalize(entryName)} deleted` });
      onClose();
    },
    {
      title: 'Could not delete',
      message: 'Check that your phone has free storage, then try again.',
    },
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={`${onDelete ? 'Edit' : 'Add'} ${entryName}`}
      onClose={() => void requestClose()}
      footer={
        <View className="flex-row gap-2">
          {onDelete && (
            <Button
              label="Delete"
              accessibilityLabel={`Delete ${entryName}`}
              variant="destructive"
              className="flex-1"
              onPress={() => deletion.run(onDelete)}
            />
          )}
          <Button label="Save" className="flex-1" isBusy={save.isRunning} onPress={save.run} />
        </View>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
