import { randomUUID } from 'node:crypto';
import type { RecordDraft } from '@drawline/core/records';

export function buildWeightEntry(at: string, kg: number): RecordDraft<'weightEntry'> {
  return { id: randomUUID(), at: Date.parse(at), kg, source: 'manual' };
}

export function buildSideEffect(
  at: string,
  overrides: Partial<RecordDraft<'sideEffect'>> = {},
): RecordDraft<'sideEffect'> {
  return {
    id: randomUUID(),
    at: Date.parse(at),
    symptom: 'Nausea',
    severity: 2,
    doseLogId: null,
    note: null,
    ...overrides,
  };
}
