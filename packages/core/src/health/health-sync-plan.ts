import { partition, sortBy, uniqBy } from 'es-toolkit/array';
import { deriveRecordId, MIN_RECORD_DATE, type RecordDraft, type WeightEntry } from '../records';
import { DAY_MS, type EpochMs, floorToMinute } from '../time';
import { fromKg, WEIGHT_SPECS } from '../weight';

/** Each sync reads this period again, because a scale can upload a sample days after the weighing. */
const LOOKBACK_MS = 30 * DAY_MS;

/** A weight in the device's health store. */
export interface HealthSample {
  at: EpochMs;
  kg: number;
  /** True when this app wrote the sample. */
  isOwn: boolean;
}

/** The `updatedAt` of each manual entry as of the last export, by entry id. */
export type ExportedVersions = Record<string, EpochMs>;

export interface HealthImportPlan {
  /** The caller must omit the ids that already have a row or a deletion marker. */
  candidates: RecordDraft<'weightEntry'>[];
  /** Imported entries whose minute has since received a manual entry. */
  duplicateIds: string[];
}

export interface HealthExportPlan {
  addedEntries: WeightEntry[];
  updatedEntries: WeightEntry[];
  deletedIds: string[];
  /** To be stored once the plan is applied. */
  exportedVersions: ExportedVersions;
}

function getMinute({ at }: { at: EpochMs }): EpochMs {
  return floorToMinute(at);
}

function getWeighingKey(weighing: Pick<WeightEntry, 'at' | 'kg'>): string {
  return `${getMinute(weighing)}:${fromKg(weighing.kg, 'kg')}`;
}

/** Returns the instant from which a sync reads the store. `lastSyncedAt` is null before the first sync. */
export function getHealthReadStart(
  lastSyncedAt: EpochMs | null,
  canReadFullHistory: boolean,
  now: EpochMs,
): EpochMs {
  if (lastSyncedAt === null && canReadFullHistory) return Date.parse(MIN_RECORD_DATE);
  return Math.min(lastSyncedAt ?? now, now - LOOKBACK_MS);
}

/** Keeps the earliest sample of each UTC minute that has no entry. */
export function planHealthImport(
  samples: readonly HealthSample[],
  entries: readonly WeightEntry[],
): HealthImportPlan {
  const { min: minKg, max: maxKg } = WEIGHT_SPECS.kg;
  const entryMinutes = new Set(entries.map(getMinute));
  const newSamples = samples
    .filter(({ kg, isOwn }) => !isOwn && kg >= minKg && kg <= maxKg)
    .filter((sample) => !entryMinutes.has(getMinute(sample)));
  const [manualEntries, importedEntries] = partition(entries, ({ source }) => source === 'manual');
  const manualMinutes = new Set(manualEntries.map(getMinute));
  return {
    candidates: uniqBy(sortBy(newSamples, ['at', 'kg']), getMinute).map((sample) => ({
      id: deriveRecordId('health-weight', String(getMinute(sample))),
      at: sample.at,
      kg: sample.kg,
      source: 'health',
    })),
    duplicateIds: importedEntries
      .filter((entry) => manualMinutes.has(getMinute(entry)))
      .map(({ id }) => id),
  };
}

/**
 * Exports manual entries only. A new entry is not added when the store already has that weight in
 * that minute, as after an interrupted export or when another device shares the store.
 */
export function planHealthExport(
  samples: readonly HealthSample[],
  entries: readonly WeightEntry[],
  previousVersions: ExportedVersions,
): HealthExportPlan {
  const sampleKeys = new Set(samples.map(getWeighingKey));
  const manualEntries = entries.filter(({ source }) => source === 'manual');
  const [knownEntries, newEntries] = partition(manualEntries, ({ id }) => id in previousVersions);
  const exportedVersions = Object.fromEntries(
    manualEntries.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return {
    addedEntries: newEntries.filter((entry) => !sampleKeys.has(getWeighingKey(entry))),
    updatedEntries: knownEntries.filter(({ id, updatedAt }) => previousVersions[id] !== updatedAt),
    deletedIds: Object.keys(previousVersions).filter((id) => !(id in exportedVersions)),
    exportedVersions,
  };
}
