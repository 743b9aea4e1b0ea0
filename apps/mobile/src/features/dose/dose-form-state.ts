import { formatDoseAmount, getDoseSpec, parseAmount, toDoseMcg } from '@drawline/core/amounts';
import { type CountsAs, type CountsAsState, resolveCountsAs } from '@drawline/core/logging';
import type { EpochMs } from '@drawline/core/time';
import type { StoredDoseContext } from '../../data/dose-logs/dose-context';
import type { DoseFormFields } from './dose-form-schema';

/** The form's fields, with each null replaced by the default that it stands for. */
export interface DoseFormState {
  dose: NonNullable<DoseFormFields['dose']>;
  /** Null while `dose` is not a valid amount. */
  doseMcg: number | null;
  takenAt: EpochMs;
  countsAs: CountsAsState;
}

export function resolveDoseForm(
  fields: Pick<DoseFormFields, 'dose' | 'takenAt' | 'countsAs'>,
  { course, vial, savedLog, savedCountsAs }: StoredDoseContext,
  linkedOccurrenceAt: EpochMs | null,
  now: EpochMs,
): DoseFormState {
  const savedDoseMcg = savedLog?.courseId === vial.courseId ? savedLog.doseMcg : vial.doseMcg;
  const dose = fields.dose ?? {
    amount: formatDoseAmount(savedDoseMcg, vial.doseUnit),
    unit: vial.doseUnit,
  };
  const parsedDose = parseAmount(dose.amount, getDoseSpec(dose.unit));
  const takenAt = fields.takenAt ?? now;
  return {
    dose,
    doseMcg: parsedDose.status === 'valid' ? toDoseMcg(parsedDose.value, dose.unit) : null,
    takenAt,
    countsAs: resolveCountsAs(course, takenAt, {
      selected: fields.countsAs,
      saved: savedCountsAs,
      linked: linkedOccurrenceAt,
    }),
  };
}

/** A saved log keeps its `scheduledFor` while it counts as before, so that no other match moves. */
export function toScheduledFor(
  countsAs: CountsAs,
  { savedLog, savedCountsAs }: StoredDoseContext,
): EpochMs | null {
  if (savedLog && countsAs === savedCountsAs) return savedLog.scheduledFor;
  return countsAs === 'extra' ? null : countsAs;
}
