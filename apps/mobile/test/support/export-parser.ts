import type { RecordKind } from '@drawline/core/records';
import { mapValues } from 'es-toolkit/object';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

export const EXPORT_FILE_NAMES: Record<RecordKind, string> = {
  course: 'courses.csv',
  vial: 'vials.csv',
  vialArchive: 'vialArchives.csv',
  levelReading: 'levelReadings.csv',
  scheduleVersion: 'schedules.csv',
  pause: 'pauses.csv',
  skip: 'skips.csv',
  doseLog: 'doseLogs.csv',
  weightEntry: 'weightEntries.csv',
  sideEffect: 'sideEffects.csv',
};

/** Returns the rows of each CSV file in `archive`, by file name. */
export function parseExportArchive(archive: Uint8Array) {
  return mapValues(unzipSync(archive), (bytes, fileName) => {
    const { data, errors } = Papa.parse<Record<string, string>>(strFromU8(bytes), {
      header: true,
      delimiter: ',',
      newline: '\r\n',
    });
    if (errors[0]) throw new Error(`${fileName} is malformed: ${errors[0].message}`);
    return data;
  });
}
