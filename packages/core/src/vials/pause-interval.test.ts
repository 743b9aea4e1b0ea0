import { describe, expect, it } from 'vitest';
import { HOME_ZONE, parseTime } from '../../test/support/course-builders';
import { toPauseInterval } from './pause-interval';

const NOW = parseTime('02-10 12:00');

function getInterval(fromDate: string | null, resumeDate: string | null) {
  return toPauseInterval({ fromDate, resumeDate, timeZone: HOME_ZONE }, NOW);
}

describe('toPauseInterval', () => {
  it('starts now and stays open without dates', () => {
    expect(getInterval(null, null)).toEqual({ from: NOW, until: null });
  });

  it('includes the first date and excludes the resume date', () => {
    expect(getInterval('2027-02-08', '2027-02-12')).toEqual({
      from: parseTime('02-08 00:00'),
      until: parseTime('02-12 00:00'),
    });
  });

  it('returns null for a resume date that is not after the start', () => {
    expect(getInterval(null, '2027-02-10')).toBeNull();
  });
});
