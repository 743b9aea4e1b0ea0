import { formatDose } from '@drawline/core/amounts';
import { type DoseWarning, listDoseWarnings } from '@drawline/core/logging';
import { delay } from 'es-toolkit/promise';
import { type CurrentTime, useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { deleteDoseLog, type DoseLogInput, saveDoseLog } from '../../data/dose-logs/commands';
import { readDoseContext } from '../../data/dose-logs/dose-context';
import { getVialName } from '../../data/vial-name';
import { playSaveHaptic, playWarningHaptic } from '../../ui/haptics';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/theme/tokens';
import { useAsyncAction } from '../../ui/use-async-action';
import { useLateDoseOffer } from './use-late-dose-offer';
import { describeDoseWarning } from './warning-text';

const CONFIRMATION_TEXTS = {
  'already-logged': { title: 'Log another?', confirmLabel: 'Log another' },
  expired: { title: 'Log from an expired vial?', confirmLabel: 'Log anyway' },
  'short-gap': { title: 'Log with a short gap?', confirmLabel: 'Log anyway' },
  'not-enough-left': { title: 'Log more than is left?', confirmLabel: 'Log anyway' },
};

interface SaveDoseOptions {
  /** A warning that the caller shows beside its button, so that it needs no confirmation. */
  shownWarningKind?: DoseWarning['kind'];
  onSaved?: () => void;
}

/**
 * Returns the function that every logging path saves a dose with. Wrap it in `useAsyncAction`: it
 * stays pending for `DOUBLE_TAP_INTERVAL_MS` after the save, so that a second tap is ignored.
 */
export function useSaveDose(): (input: DoseLogInput, options: SaveDoseOptions) => Promise<void> {
  const database = useDatabase();
  const currentTime = useCurrentTime();
  const offerCountFromLateDose = useLateDoseOffer();
  const undoLog = useAsyncAction(
    async (id: string, vialName: string) => {
      await database.write((transaction) => deleteDoseLog(transaction, id));
      showToast({ message: `Dose of ${vialName} removed` });
    },
    { title: 'Could not undo', message: 'The dose is still logged. Delete it in Dose history.' },
  );

  return async (input, { shownWarningKind, onSaved }) => {
    // Read again, because sync may have delivered a log since the screen rendered.
    const context = await database.read((orm) => readDoseContext(orm, input));
    const warnings = listDoseWarnings(input, context, currentTime).filter(
      ({ kind }) => kind !== shownWarningKind,
    );
    if (!(await confirmWarnings(warnings, currentTime))) return;

    await database.write((transaction) => saveDoseLog(transaction, input));
    playSaveHaptic();
    onSaved?.();

    const { course, vial, savedLog } = context;
    if (await offerCountFromLateDose(input, course)) {
      showToast({ message: 'Dose saved and schedule moved' });
    } else if (savedLog) {
      showToast({ message: 'Dose updated' });
    } else {
      showToast({
        message: `Logged ${formatDose(input.doseMcg, vial.doseUnit)} of ${getVialName(vial)}`,
        action: { label: 'Undo', onPress: () => undoLog.run(input.id, getVialName(vial)) },
      });
    }
    await delay(DOUBLE_TAP_INTERVAL_MS);
  };
}

/** One dialog covers all warnings, so that a due dose takes two taps at most. */
async function confirmWarnings(
  warnings: DoseWarning[],
  currentTime: CurrentTime,
): Promise<boolean> {
  const [firstWarning] = warnings;
  if (!firstWarning) return true;
  playWarningHaptic();
  return requestConfirmation({
    ...CONFIRMATION_TEXTS[firstWarning.kind],
    message: warnings.map((warning) => describeDoseWarning(warning, currentTime)).join('\n\n'),
  });
}
