import { type DoseWarning, listDoseWarnings } from '@drawline/core/logging';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../data/current-time';
import type { StoredDoseContext } from '../../data/dose-logs/dose-context';
import { describeDoseWarning } from '../../parts/dose/warning-text';
import { SyncIncompleteNotice } from '../../parts/sync/SyncIncompleteNotice';
import { formatDateTime } from '../../ui/format/dates';
import { Notice } from '../../ui/Notice';
import { type DoseFormState, toScheduledFor } from './dose-form-state';

interface DoseNoticesProps {
  state: DoseFormState;
  context: StoredDoseContext;
}

/** Shows the warnings above the draw, because the user may inject before pressing Save. */
export function DoseNotices({ state, context }: DoseNoticesProps): ReactElement {
  const currentTime = useCurrentTime();
  const { takenAt, countsAs, doseMcg } = state;
  const draft = {
    vialId: context.vial.id,
    takenAt,
    scheduledFor: toScheduledFor(countsAs.value ?? 'extra', context),
    doseMcg: doseMcg ?? context.vial.doseMcg,
  };

  // `DrawCard` shows a shortage, and a gap is unknown until `countsAs` has a value.
  function isShown({ kind }: DoseWarning): boolean {
    return kind === 'short-gap' ? countsAs.value !== null : kind !== 'not-enough-left';
  }

  const lastDoseText = context.previousLog
    ? formatDateTime(context.previousLog.takenAt, currentTime)
    : 'none yet';
  return (
    <>
      {!context.savedLog && <SyncIncompleteNotice />}
      {countsAs.value === null && (
        <Notice
          tone="caution"
          title="No scheduled dose is due at this time"
          message={`Last dose: ${lastDoseText}.`}
        />
      )}
      {listDoseWarnings(draft, context, currentTime)
        .filter(isShown)
        .map((warning) => (
          <Notice
            key={warning.kind}
            tone={warning.kind === 'expired' ? 'danger' : 'caution'}
            message={describeDoseWarning(warning, currentTime)}
          />
        ))}
    </>
  );
}
