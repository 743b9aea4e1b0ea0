import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createLogArbitrary,
  deviceTimeArbitrary,
  FIRST_DATE,
  historyArbitrary,
  LAST_DATE,
  versionArbitrary,
} from '../../test/support/course-arbitraries';
import {
  appendVersions,
  buildTimeline,
  listGradedOccurrences,
  omitLog,
  planScheduleEdit,
} from '../schedule';
import { addDays, DAY_MS, getToday } from '../time';
import { listOutcomes } from './outcomes';
import { scoreAdherence } from './score';

const PARAMETERS = { numRuns: 300 };

function getFigures(timeline, deviceTime) {
  return {
    occurrences: listGradedOccurrences(timeline, FIRST_DATE, LAST_DATE, deviceTime.now),
    score: scoreAdherence(listOutcomes(timeline, deviceTime.now), deviceTime),
  };
}

test('an edit never changes an earlier day', () => {
  const property = fc.property(
    historyArbitrary,
    versionArbitrary,
    deviceTimeArbitrary,
    (history, rule, deviceTime) => {
      const original = buildTimeline(history);
      const version = planScheduleEdit(original, rule, deviceTime);
      const listEarlierDays = (timeline) =>
        listGradedOccurrences(timeline, FIRST_DATE, addDays(version.from, -1), deviceTime.now);
      expect(version.from >= getToday(deviceTime)).toBe(true);
      expect(listEarlierDays(appendVersions(original, [version]))).toEqual(
        listEarlierDays(original),
      );
    },
  );
  fc.assert(property, PARAMETERS);
});

test('the order of logs does not matter', () => {
  const property = fc.property(
    historyArbitrary,
    deviceTimeArbitrary,
    fc.gen(),
    (history, deviceTime, generate) => {
      const logs = generate(fc.shuffledSubarray, history.logs, { minLength: history.logs.length });
      expect(getFigures(buildTimeline({ ...history, logs }), deviceTime)).toEqual(
        getFigures(buildTimeline(history), deviceTime),
      );
    },
  );
  fc.assert(property, PARAMETERS);
});

test('no log answers two occurrences', () => {
  const property = fc.property(historyArbitrary, deviceTimeArbitrary, (history, deviceTime) => {
    const { occurrences } = getFigures(buildTimeline(history), deviceTime);
    const logIds = occurrences.flatMap(({ log }) => log?.id ?? []);
    expect(new Set(logIds).size).toBe(logIds.length);
  });
  fc.assert(property, PARAMETERS);
});

test('adding and then deleting a log restores every figure', () => {
  const property = fc.property(
    historyArbitrary,
    deviceTimeArbitrary,
    fc.gen(),
    (history, deviceTime, generate) => {
      const original = buildTimeline(history);
      const expected = getFigures(original, deviceTime);
      const log = { ...generate(createLogArbitrary, history.versions), id: 'added' };
      const extended = buildTimeline({ ...original, logs: [...original.logs, log] });
      expect(getFigures(omitLog(extended, log.id), deviceTime)).toEqual(expected);
    },
  );
  fc.assert(property, PARAMETERS);
});

test('outcomes listed for a later time give the same score', () => {
  const property = fc.property(historyArbitrary, deviceTimeArbitrary, (history, deviceTime) => {
    const timeline = buildTimeline(history);
    const laterOutcomes = listOutcomes(timeline, deviceTime.now + DAY_MS);
    expect(scoreAdherence(laterOutcomes, deviceTime)).toEqual(
      getFigures(timeline, deviceTime).score,
    );
  });
  fc.assert(property, PARAMETERS);
});
