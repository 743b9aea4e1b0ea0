import { createAmountSchema, formatAmount } from '@drawline/core/amounts';
import { formatVolume } from '@drawline/core/draw';
import { getLevelReadingSpec } from '@drawline/core/vials';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDatabase } from '../../data/database/hooks';
import { correctLevel } from '../../data/vials/vial-commands';
import type { VialSummary } from '../../data/vials/vial-summary';
import { Button } from '../../ui/Button';
import { AmountField } from '../../ui/fields/AmountField';
import { playSaveHaptic } from '../../ui/haptics';
import { confirmDiscard } from '../../ui/layout/use-discard-guard';
import { Sheet } from '../../ui/overlays/Sheet';
import { showToast } from '../../ui/overlays/Toast';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

interface CorrectLevelSheetProps {
  summary: VialSummary;
  onClose: () => void;
}

export function CorrectLevelSheet({ summary, onClose }: CorrectLevelSheetProps): ReactElement {
  const database = useDatabase();
  const spec = getLevelReadingSpec(summary.vial);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ remainingMl: createAmountSchema(spec) })),
    defaultValues: { remainingMl: '' },
  });
  const { field, fieldState } = useController({ control, name: 'remainingMl' });

  const saveLevel = useAsyncAction(
    handleSubmit(async ({ remainingMl }) => {
      await database.write((transaction) =>
        correctLevel(transaction, summary.vial.id, remainingMl),
      );
      playSaveHaptic();
      showToast({ message: `Level set to ${formatAmount(remainingMl)} mL` });
      onClose();
    }),
  );

  async function requestClose(): Promise<void> {
    if (field.value === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Correct level"
      onClose={() => void requestClose()}
      footer={<Button label="Save level" isBusy={saveLevel.isRunning} onPress={saveLevel.run} />}
    >
      <Text color="muted">
        Your records leave {formatVolume(summary.remainingMl)}. After a spill, or for a part-used
        vial, enter what is really left. Later doses count down from there.
      </Text>
      <AmountField
        label="Liquid left"
        hint={`0 to ${formatAmount(spec.max)} mL`}
        spec={spec}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </Sheet>
  );
}
