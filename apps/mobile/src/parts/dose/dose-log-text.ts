import { formatDose } from '@drawline/core/amounts';
import type { DoseLogEntry } from '../../data/dose-logs/reads';
import { getVialName } from '../../data/vial-name';

export function getLoggedCompoundName({ vial }: DoseLogEntry): string {
  return vial ? getVialName(vial) : 'Vial not synced yet';
}

export function formatLoggedDose({ log, vial }: DoseLogEntry): string {
  return formatDose(log.doseMcg, vial?.doseUnit ?? 'mcg');
}
