import { getToday } from '@drawline/core/time';
import { strToU8, zipSync } from 'fflate';
import type { Services } from '../../services/services';
import type { Database } from '../database/database';
import { eraseLock } from '../erase/erase-lock';
import { formatCsv } from './csv';
import { EXPORT_COLUMNS, type ExportEntity } from './export-columns';
import { buildExportRows } from './export-rows';
import { type ExportSnapshot, readExportSnapshot } from './export-snapshot';

/** Writes a ZIP file with one CSV file per entity, and returns its URI. */
export function saveExportArchive(
  database: Database,
  { clock, files }: Pick<Services, 'clock' | 'files'>,
): Promise<string> {
  const today = getToday({ now: clock.getNow(), timeZone: clock.getTimeZone() });
  return eraseLock.runShared(async () => {
    const snapshot = await database.read((orm) => readExportSnapshot(orm, today), 'background');
    return files.saveExport(`drawline-${today}.zip`, buildArchive(snapshot));
  });
}

function buildArchive(snapshot: ExportSnapshot): Uint8Array {
  const rows = buildExportRows(snapshot);
  const entities = Object.keys(EXPORT_COLUMNS) as ExportEntity[];
  const archiveEntries = entities.map((entity): [string, Uint8Array] => [
    `${entity}.csv`,
    strToU8(formatCsv(EXPORT_COLUMNS[entity], rows[entity])),
  ]);
  return zipSync(Object.fromEntries(archiveEntries));
}
