import { RECORD_KINDS, type RecordDraft, type RecordKind } from '@drawline/core/records';
import type { Database } from '../../src/data/database/database';
import { saveRecords } from '../../src/data/database/record-store';

export type RecordSet = { [Kind in RecordKind]?: RecordDraft<Kind>[] };

export function saveRecordSets(database: Database, recordSets: RecordSet[]): Promise<void> {
  return database.write(async (transaction) => {
    for (const recordSet of recordSets) {
      for (const kind of RECORD_KINDS) await saveRecords(transaction, kind, recordSet[kind] ?? []);
    }
  });
}
