import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@drawline/core/records';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { type RecordSet, saveRecordSets } from '../../../dev/sample-data/record-set';
import { EXPORT_FILE_NAMES, parseExportArchive } from '../../../test/support/export-parser';
import { buildSideEffect, buildWeightEntry } from '../../../test/support/progress-builders';
import { buildCourse, buildDoseLog } from '../../../test/support/record-builders';
import { createTestServices, type TestServices } from '../../../test/support/test-services';
import { addPhoto } from '../photos/photo-store';
import { assistantMessages, recordTables } from '../schema';
import { saveExportArchive } from './export-archive';

/** More than 30 days before the test clock, so the free plan hides it on screen. */
const ISO_TIME = '2026-03-01T13:00:00.000Z';
const TIME = Date.parse(ISO_TIME);

const { course, vial, records } = buildCourse({
  vial: { compoundId: 'bpc-157', customName: null, blend: [{ name: 'Peptide "B"', vialMg: 5 }] },
  schedule: { type: 'weekly', weekdays: [1, 4], times: ['08:00', '20:00'] },
});
const doseLog = buildDoseLog(vial, ISO_TIME, { scheduledFor: TIME, siteId: 'abd-left-upper' });
const ONE_RECORD_OF_EACH_KIND: Required<RecordSet> = {
  ...records,
  doseLog: [doseLog],
  vialArchive: [{ id: randomUUID(), courseId: course.id, vialId: vial.id, archivedAt: TIME }],
  levelReading: [{ id: randomUUID(), vialId: vial.id, at: TIME, remainingMl: 0.35 }],
  pause: [{ id: randomUUID(), courseId: course.id, from: TIME, until: TIME + 1 }],
  skip: [{ id: randomUUID(), courseId: course.id, scheduledFor: TIME }],
  weightEntry: [buildWeightEntry(ISO_TIME, 81.828063548)],
  sideEffect: [buildSideEffect(ISO_TIME, { doseLogId: doseLog.id })],
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function exportArchive(recordSet: RecordSet = {}) {
  await saveRecordSets(services.database, [recordSet]);
  return services.files.bytesByUri.get(await saveExportArchive(services.database, services))!;
}

async function exportRows(recordSet: RecordSet = {}) {
  return parseExportArchive(await exportArchive(recordSet));
}

async function exportNote(note: string) {
  const rows = await exportRows({ doseLog: [{ ...doseLog, note }] });
  return rows['doseLogs.csv']?.[0]?.note;
}

/** In the test records, only instants exceed one billion. */
function toExpectedCell(value: unknown) {
  if (Array.isArray(value)) return JSON.stringify(value);
  if (typeof value === 'number' && value > 1e9) return new Date(value).toISOString();
  return String(value ?? '');
}

describe('the exported rows', () => {
  it.each(RECORD_KINDS)('match every field of a stored %s', async (kind) => {
    const rows = await exportRows(ONE_RECORD_OF_EACH_KIND);
    const [record] = await services.database.read((orm) => orm.select().from(recordTables[kind]));
    const expectedCells = Object.entries(record!).map(([key, value]) => [
      key,
      toExpectedCell(value),
    ]);
    expect(rows[EXPORT_FILE_NAMES[kind]]).toMatchObject([Object.fromEntries(expectedCells)]);
  });

  it.each(RECORD_KINDS.filter((kind) => kind !== 'weightEntry'))(
    'name the compound of a %s',
    async (kind) => {
      const rows = await exportRows(ONE_RECORD_OF_EACH_KIND);
      expect(rows[EXPORT_FILE_NAMES[kind]]).toMatchObject([
        { compoundId: 'bpc-157', compoundName: 'BPC-157' },
      ]);
    },
  );

  it('include the derived level, status and volume', async () => {
    expect(await exportRows({ ...records, doseLog: [doseLog] })).toMatchObject({
      'vials.csv': [{ remainingMl: '1.9', status: 'active', expiresOn: '2027-03-01' }],
      'doseLogs.csv': [{ volumeMl: '0.1' }],
    });
  });

  it('include a log whose vial has not been synced', async () => {
    const rows = await exportRows({ doseLog: [doseLog] });
    expect(rows['doseLogs.csv']).toMatchObject([{ id: doseLog.id, compoundName: '' }]);
  });

  it('include photos', async () => {
    await addPhoto(services.database, services, 'file:///cache/picked.jpg');
    expect((await exportRows())['progressPhotos.csv']).toMatchObject([
      { takenAt: '2027-02-01T13:05:00.000Z', fileUri: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('include assistant messages with their citations', async () => {
    const citations = [{ title: 'A study, part 1', year: 2021, source: 'A journal' }];
    await services.database.write(async ({ orm }) => {
      await orm
        .insert(assistantMessages)
        .values({ id: randomUUID(), role: 'assistant', text: 'Reply', citations, createdAt: TIME });
    });
    expect((await exportRows())['assistantMessages.csv']).toMatchObject([
      { text: 'Reply', citations: JSON.stringify(citations), createdAt: ISO_TIME },
    ]);
  });

  it('include the settings and the entitlement', async () => {
    expect(await exportRows()).toMatchObject({
      'settings.csv': [{ unitsWeight: 'kg', cloudSync: 'false' }],
      'entitlement.csv': [{ plan: 'none', isTrial: 'false', expiresAt: '', trialEndsAt: '' }],
    });
  });
});

describe('an exported note', () => {
  it.each(['left, then right', 'a "sting"', 'one\ntwo\r\nthree', '💉 größer 注射', 'a=b'])(
    'keeps the text %j',
    async (note) => {
      expect(await exportNote(note)).toBe(note);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line'])(
    'escapes the formula %j with an apostrophe',
    async (note) => {
      expect(await exportNote(note)).toBe(`'${note}`);
    },
  );

  it('keeps any mix of separators, quotes and emoji', async () => {
    const unit = fc.constantFrom(',', ';', '"', "'", '\n', '\r', '\t', ' ', '=', '💉', 'é');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (text) => {
        expect(await exportNote(`a${text}`)).toBe(`a${text}`);
      }),
      { numRuns: 30 },
    );
  });
});

describe('the export archive', () => {
  it('starts each file with the UTF-8 byte order mark', async () => {
    const files = Object.values(unzipSync(await exportArchive()));
    const prefixes = files.map((bytes) => Buffer.from(bytes).toString('hex', 0, 3));
    expect(new Set(prefixes)).toEqual(new Set(['efbbbf']));
  });

  it('has a header for an entity without records', async () => {
    const files = unzipSync(await exportArchive());
    expect(strFromU8(files['weightEntries.csv']!)).toBe('id,at,kg,source,updatedAt');
  });

  it('does not contain the sync key', async () => {
    const syncKey = 'ab'.repeat(32);
    await services.keyStore.saveSyncKey(syncKey);
    expect(JSON.stringify(await exportRows(ONE_RECORD_OF_EACH_KIND))).not.toContain(syncKey);
  });
});
