import { MAX_DECIMAL_PLACES } from '@drawline/core/amounts';
import { getDoseVolumeMl } from '@drawline/core/draw';
import { getSiteLabel, SITES } from '@drawline/core/sites';
import { COMPOUNDS } from '@drawline/reference';
import type { VialSummary } from '../vials/vial-summary';
import type { CellValue } from './csv';
import type { EXPORT_COLUMNS, ExportEntity } from './export-columns';
import type { ExportSnapshot } from './export-snapshot';

type ExportRows = {
  [Entity in ExportEntity]: readonly Record<(typeof EXPORT_COLUMNS)[Entity][number], CellValue>[];
};

interface CompoundCells {
  compoundId: string | null;
  compoundName: string | null;
}

/** Adds the derived columns to the records. */
export function buildExportRows(snapshot: ExportSnapshot): ExportRows {
  const vialById = new Map(snapshot.vials.map((summary) => [summary.vial.id, summary]));
  // The vials are sorted oldest first, so the last entry of a course is its newest vial.
  const vialByCourseId = new Map(snapshot.vials.map((summary) => [summary.vial.courseId, summary]));
  const vialByLogId = new Map<string | null, VialSummary | undefined>(
    snapshot.doseLogs.map((log) => [log.id, vialById.get(log.vialId)]),
  );
  return {
    vials: snapshot.vials.map(({ vial, name, remainingMl, status, expiresOn }) => ({
      ...vial,
      compoundName: name,
      remainingMl: remainingMl.round(MAX_DECIMAL_PLACES).valueOf(),
      status,
      expiresOn,
    })),
    schedules: snapshot.schedules.map((row) => ({
      ...addCompound(row, vialByCourseId.get(row.courseId)),
      vialId: vialByCourseId.get(row.courseId)?.vial.id ?? null,
    })),
    doseLogs: snapshot.doseLogs.map((row) => ({
      ...addCompound(row, vialById.get(row.vialId)),
      volumeMl: getDoseVolumeMl(row).round(MAX_DECIMAL_PLACES).valueOf(),
      siteLabel: row.siteId && getSiteLabel(row.siteId),
    })),
    weightEntries: snapshot.weightEntries,
    progressPhotos: snapshot.photos.map((row) => ({ ...row, fileUri: row.fileName })),
    sideEffects: snapshot.sideEffects.map((row) =>
      addCompound(row, vialByLogId.get(row.doseLogId)),
    ),
    assistantMessages: snapshot.messages,
    courses: snapshot.courses.map((row) => addCompound(row, vialByCourseId.get(row.id))),
    vialArchives: snapshot.vialArchives.map((row) => addCompound(row, vialById.get(row.vialId))),
    levelReadings: snapshot.levelReadings.map((row) => addCompound(row, vialById.get(row.vialId))),
    pauses: snapshot.pauses.map((row) => addCompound(row, vialByCourseId.get(row.courseId))),
    skips: snapshot.skips.map((row) => addCompound(row, vialByCourseId.get(row.courseId))),
    compounds: COMPOUNDS,
    sites: SITES,
    entitlement: [snapshot.settings.entitlement],
    settings: [snapshot.settings],
  };
}

/** `summary` is undefined for a record without a vial, or whose vial sync has not delivered. */
function addCompound<Row>(row: Row, summary: VialSummary | undefined): Row & CompoundCells {
  return {
    ...row,
    compoundId: summary?.vial.compoundId ?? null,
    compoundName: summary?.name ?? null,
  };
}
