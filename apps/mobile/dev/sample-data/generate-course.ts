import { deriveRecordId, type RecordDraft } from '@drawline/core/records';
import {
  findPauseAt,
  hasToleranceElapsed,
  listOccurrences,
  type Occurrence,
} from '@drawline/core/schedule';
import {
  addDays,
  type CalendarDate,
  type DeviceTime,
  type EpochMs,
  getDayStart,
  getToday,
  MINUTE_MS,
  toLocalDateTime,
} from '@drawline/core/time';
import { getSkipId } from '../../src/data/courses/course-commands';
import type { CourseTemplate } from './course-templates';
import type { RecordSet } from './record-set';
import type { SeededRandom } from './seeded-random';

export interface SampleContext extends DeviceTime {
  startDate: CalendarDate;
  dayCount: number;
  random: SeededRandom;
}

interface CourseContext extends SampleContext {
  template: CourseTemplate;
  courseId: string;
  setUpAt: EpochMs;
}

interface TakenDose {
  scheduledFor: EpochMs;
  takenAt: EpochMs;
}

const SHELF_LIFE_DAYS = 28;

function getProgressDate({ startDate, dayCount }: SampleContext, progress: number): CalendarDate {
  return addDays(startDate, Math.floor(dayCount * progress));
}

function generateVersions(context: CourseContext): RecordDraft<'scheduleVersion'>[] {
  const { template, courseId, setUpAt, startDate, timeZone, random } = context;
  const firstVersion = {
    id: random.createUuid(),
    courseId,
    createdAt: setUpAt,
    from: startDate,
    startDate,
    timeZone,
    intervalDays: null,
    weekdays: null,
    daysOn: null,
    daysOff: null,
    endDate: null,
    ...template.rule,
  };
  if (!template.timeChange) return [firstVersion];
  const { progress, times } = template.timeChange;
  const from = getProgressDate(context, progress);
  const createdAt = getDayStart(from, timeZone);
  return [firstVersion, { ...firstVersion, id: random.createUuid(), createdAt, from, times }];
}

/** Omits a pause that would not have ended yet, so that every course has doses due. */
function generatePauses(context: CourseContext): RecordDraft<'pause'>[] {
  const { template, courseId, now, timeZone, random } = context;
  if (!template.pause) return [];
  const firstDate = getProgressDate(context, template.pause.progress);
  const from = getDayStart(firstDate, timeZone);
  const until = getDayStart(addDays(firstDate, template.pause.dayCount), timeZone);
  return until > now ? [] : [{ id: random.createUuid(), courseId, from, until }];
}

function simulateDoses(
  { template, courseId, now, random }: CourseContext,
  occurrences: Occurrence[],
): { doses: TakenDose[]; skips: RecordDraft<'skip'>[] } {
  const doses: TakenDose[] = [];
  const skips: RecordDraft<'skip'>[] = [];
  for (const { at: scheduledFor } of occurrences) {
    const isLapse = random.getBoolean(template.lapseProbability);
    const state = isLapse ? random.pickItem(['missed', 'skipped', 'late']) : 'met';
    if (state === 'skipped') {
      skips.push({ id: getSkipId(courseId, scheduledFor), courseId, scheduledFor });
    } else if (state !== 'missed') {
      const delayMinutes =
        state === 'late' ? random.getInteger(370, 560) : random.getInteger(-20, 50);
      doses.push({ scheduledFor, takenAt: Math.min(now, scheduledFor + delayMinutes * MINUTE_MS) });
    }
  }
  return { doses, skips };
}

/** Logs `doses` in order, replacing the vial whenever it is expired or cannot cover the next one. */
function generateVialsAndLogs(context: CourseContext, doses: TakenDose[]): RecordSet {
  const { template, courseId, setUpAt, startDate, now, timeZone, random } = context;
  let vial: RecordDraft<'vial'> = {
    ...template.vial,
    id: random.createUuid(),
    courseId,
    previousVialId: null,
    customName: null,
    blend: [],
    reconstitutedAt: startDate,
    shelfLifeDays: SHELF_LIFE_DAYS,
    createdAt: setUpAt,
  };
  let usedMcg = 0;
  const vials = [vial];
  const logs: RecordDraft<'doseLog'>[] = [];

  function ensureUsableVial(instant: EpochMs): void {
    const { date } = toLocalDateTime(instant, timeZone);
    const isExpired = date > addDays(vial.reconstitutedAt, SHELF_LIFE_DAYS);
    if (!isExpired && usedMcg + vial.doseMcg <= vial.vialMg * 1000) return;
    const { doseChange } = template;
    const hasNewDose = doseChange && date >= getProgressDate(context, doseChange.progress);
    vial = {
      ...vial,
      id: deriveRecordId('successor-vial', vial.id),
      previousVialId: vial.id,
      doseMcg: hasNewDose ? doseChange.doseMcg : vial.doseMcg,
      reconstitutedAt: date,
      createdAt: instant,
    };
    usedMcg = 0;
    vials.push(vial);
  }

  for (const dose of doses) {
    ensureUsableVial(dose.takenAt);
    const { id: vialId, doseMcg, vialMg, waterMl } = vial;
    const id = random.createUuid();
    logs.push({
      ...dose,
      id,
      courseId,
      vialId,
      doseMcg,
      vialMg,
      waterMl,
      siteId: null,
      note: null,
    });
    usedMcg += doseMcg;
  }
  ensureUsableVial(now);
  return { vial: vials, doseLog: logs };
}

/** Doses that are still within the tolerance are left unlogged. */
export function generateCourse(template: CourseTemplate, sampleContext: SampleContext): RecordSet {
  const { startDate, now, timeZone, random } = sampleContext;
  const courseId = random.createUuid();
  const setUpAt = getDayStart(startDate, timeZone) - random.getInteger(1, 120) * MINUTE_MS;
  const context = { ...sampleContext, template, courseId, setUpAt };
  const versions = generateVersions(context);
  const pauses = generatePauses(context);
  const occurrences = listOccurrences(versions, startDate, getToday(context)).filter(
    ({ at }) => hasToleranceElapsed(at, now) && !findPauseAt({ pauses, archivedAt: null }, at),
  );
  const { doses, skips } = simulateDoses(context, occurrences);
  return {
    course: [{ id: courseId, setUpAt }],
    scheduleVersion: versions,
    pause: pauses,
    skip: skips,
    ...generateVialsAndLogs(context, doses),
  };
}
