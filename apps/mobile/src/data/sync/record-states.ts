import { RECORD_KINDS, type RecordKind } from '@drawline/core/records';
import type { RecordState } from '@drawline/core/sync';
import { inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { upsertRows } from '../database/record-store';
import { deletionMarkers, recordTables, unknownFields } from '../schema';

interface RecordKey {
  id: string;
  kind: RecordKind;
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

function groupByKind<Item extends RecordKey>(items: readonly Item[]): [RecordKind, Item[]][] {
  return RECORD_KINDS.map((kind): [RecordKind, Item[]] => [
    kind,
    items.filter((item) => item.kind === kind),
  ]).filter(([, kindItems]) => kindItems.length > 0);
}

/** Returns, by id, the state of each key that has a row or a deletion marker. */
export async function readRecordStates(
  orm: Orm,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordState>> {
  const stateById = new Map<string, RecordState>();
  for (const [kind, kindKeys] of groupByKind(keys)) {
    const ids = listIds(kindKeys);
    const table = recordTables[kind];
    const records = await orm.select().from(table).where(inArray(table.id, ids));
    const markers = await orm
      .select()
      .from(deletionMarkers)
      .where(inArray(deletionMarkers.id, ids));
    const fieldRows = await orm
      .select()
      .from(unknownFields)
      .where(inArray(unknownFields.recordId, ids));
    const fieldsById = new Map(fieldRows.map((row) => [row.recordId, row.fields]));

    for (const marker of markers)
      stateById.set(marker.id, { ...marker, record: null, unknownFields: {} });
    for (const record of records) {
      const { id, updatedAt } = record;
      stateById.set(id, { id, updatedAt, kind, record, unknownFields: fieldsById.get(id) ?? {} });
    }
  }
  return stateById;
}

/** Replaces the stored states with `states`, without comparing versions or queueing. */
export async function writeRecordStates(
  { orm, changes }: Transaction,
  states: readonly RecordState[],
): Promise<void> {
  for (const [kind, kindStates] of groupByKind(states)) {
    const ids = listIds(kindStates);
    await orm.delete(recordTables[kind]).where(inArray(recordTables[kind].id, ids));
    await orm.delete(deletionMarkers).where(inArray(deletionMarkers.id, ids));
    await orm.delete(unknownFields).where(inArray(unknownFields.recordId, ids));

    const records = kindStates.flatMap((state) => state.record ?? []);
    const markers = kindStates
      .filter((state) => state.record === null)
      .map(({ id, updatedAt }) => ({ id, kind, updatedAt }));
    const fieldRows = kindStates
      .filter((state) => Object.keys(state.unknownFields).length > 0)
      .map((state) => ({ recordId: state.id, fields: state.unknownFields }));
    if (records.length > 0) await upsertRows(orm, kind, records);
    if (markers.length > 0) await orm.insert(deletionMarkers).values(markers);
    if (fieldRows.length > 0) await orm.insert(unknownFields).values(fieldRows);
    changes.addTopic(kind);
  }
}
