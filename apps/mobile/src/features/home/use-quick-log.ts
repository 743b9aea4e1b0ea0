import type { DoseWarning } from '@drawline/core/logging';
import { useSaveDose } from '../../parts/dose/use-save-dose';
import { useServices } from '../../services/services-context';
import { type AsyncAction, useAsyncAction } from '../../ui/use-async-action';
import type { QuickDose } from './stack-layout';

/** Returns an action that logs a vial's saved dose at `siteId` and the current time. */
export function useQuickLog(
  siteId: string,
): AsyncAction<[dose: QuickDose, shownWarningKind?: DoseWarning['kind']]> {
  const { clock, createUuid } = useServices();
  const saveDose = useSaveDose();
  return useAsyncAction(({ entry: { vial }, occurrence }, shownWarningKind) =>
    saveDose(
      {
        id: createUuid(),
        courseId: vial.courseId,
        vialId: vial.id,
        doseMcg: vial.doseMcg,
        takenAt: clock.getNow(),
        scheduledFor: occurrence?.at ?? null,
        siteId,
        note: null,
      },
      { shownWarningKind },
    ),
  );
}
