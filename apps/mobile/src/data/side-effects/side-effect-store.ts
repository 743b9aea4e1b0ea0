import type { SideEffect } from '@drawline/core/records';
import { findDefaultLinkedDose } from '@drawline/core/side-effects';
import { DAY_MS, type EpochMs, floorToMinute, MINUTE_MS } from '@drawline/core/time';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { saveRecord } from '../database/record-store';
import { type DoseLogEntry, readDoseLogEntries } from '../dose-logs/reads';
import { doseLogs, sideEffects, vials } from '../schema';

/** Longer than the default link's window, so that the last dose of a weekly course is selectable. */
export const LINKABLE_DOSE_DAYS = 7;
const MAX_LINKABLE_DOSE_COUNT = 100;

export interface SideEffectEntry extends SideEffect {
  /** Null without a link, and until sync delivers the linked log. */
  linkedDose: DoseLogEntry | null;
}

/** `default` stands for the default link at the side effect's time, and null for no link. */
export type DoseLink = DoseLogEntry | 'default' | null;

export interface SideEffectInput extends Pick<SideEffect, 'at' | 'symptom' | 'severity' | 'note'> {
  link: DoseLink;
}

export interface DoseLinkOptions {
  /** Newest first. */
  doses: DoseLogEntry[];
  defaultDose: DoseLogEntry | null;
}

/** Returns at most `limit` side effects from `since` on, newest first. */
export async function readSideEffectEntries(
  orm: Orm,
  since: EpochMs,
  limit: number,
): Promise<SideEffectEntry[]> {
  const rows = await orm
    .select({ sideEffect: sideEffects, log: doseLogs, vial: vials })
    .from(sideEffects)
    .leftJoin(doseLogs, eq(doseLogs.id, sideEffects.doseLogId))
    .leftJoin(vials, eq(vials.id, doseLogs.vialId))
    .where(gte(sideEffects.at, since))
    .orderBy(desc(sideEffects.at), desc(sideEffects.id))
    .limit(limit);
  return rows.map(({ sideEffect, log, vial }) => ({
    ...sideEffect,
    linkedDose: log && { log, vial },
  }));
}

/** Returns the doses that a side effect at `at` can be linked to. */
export async function readDoseLinkOptions(orm: Orm, at: EpochMs): Promise<DoseLinkOptions> {
  const isLinkable = and(
    gte(doseLogs.takenAt, at - LINKABLE_DOSE_DAYS * DAY_MS),
    lt(doseLogs.takenAt, floorToMinute(at) + MINUTE_MS),
  );
  const doses = await readDoseLogEntries(orm, isLinkable, MAX_LINKABLE_DOSE_COUNT);
  const logs = doses.map(({ log }) => log);
  const defaultLog = findDefaultLinkedDose(logs, at);
  return { doses, defaultDose: doses.find(({ log }) => log === defaultLog) ?? null };
}

/** Updates the side effect `id`, or adds one when `id` is null. */
export async function saveSideEffect(
  transaction: Transaction,
  id: string | null,
  { link, ...fields }: SideEffectInput,
): Promise<void> {
  const linkedDose =
    link === 'default' ? (await readDoseLinkOptions(transaction.orm, fields.at)).defaultDose : link;
  await saveRecord(transaction, 'sideEffect', {
    ...fields,
    id: id ?? transaction.createUuid(),
    doseLogId: linkedDose?.log.id ?? null,
  });
}
