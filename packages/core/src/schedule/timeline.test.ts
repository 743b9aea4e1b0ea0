import { expect, test } from 'vitest';
import { buildCourseTimeline, buildLog, formatTimes } from '../../test/support/course-builders';

/** Returns, for each log, the time of the occurrence that it answers, or "extra". */
function listMatches(times, logs) {
  const { occurrenceByLogId } = buildCourseTimeline({ times }, { logs });
  return logs.map(({ id }) =>
    occurrenceByLogId.has(id) ? formatTimes([occurrenceByLogId.get(id)])[0] : 'extra',
  );
}

test('the nearest of several logs that name one occurrence answers it', () => {
  const logs = [buildLog('02-01 07:00', '02-01 08:00'), buildLog('02-01 08:30', '02-01 08:00')];
  expect(listMatches(['08:00', '10:00'], logs)).toEqual(['extra', '02-01 08:00']);
});

test('the earlier of two equally near logs answers the named occurrence', () => {
  const logs = [buildLog('02-01 09:00', '02-01 08:00'), buildLog('02-01 07:00', '02-01 08:00')];
  expect(listMatches(['08:00'], logs)).toEqual(['extra', '02-01 08:00']);
});

test('a log that names an occurrence takes precedence over a nearer unnamed log', () => {
  const logs = [buildLog('02-01 08:00'), buildLog('02-01 18:00', '02-01 08:00')];
  expect(listMatches(['08:00'], logs)).toEqual(['extra', '02-01 08:00']);
});

test('a log whose occurrence was moved stays on the named date', () => {
  expect(listMatches(['01:00'], [buildLog('02-01 23:00', '02-01 23:00')])).toEqual(['02-01 01:00']);
});

test('a log whose named date is fully answered is matched by time', () => {
  const logs = [buildLog('02-01 01:00', '02-01 01:00'), buildLog('02-01 23:00', '02-01 23:00')];
  expect(listMatches(['01:00'], logs)).toEqual(['02-01 01:00', '02-02 01:00']);
});

test('unnamed logs take the nearest unanswered occurrence, oldest log first', () => {
  const logs = [buildLog('02-01 11:00'), buildLog('02-01 12:00')];
  expect(listMatches(['08:00', '12:00'], logs)).toEqual(['02-01 12:00', '02-01 08:00']);
});
