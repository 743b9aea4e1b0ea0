import { describe, expect, test } from 'vitest';
import { type AdherenceRatio, listOutcomes, mergeOutcomes, scoreAdherence } from '../src/adherence';
import { AMOUNT_SPECS, parseAmount } from '../src/amounts';
import { calculateDraw } from '../src/draw';
import { MIN_RECORD_DATE } from '../src/records';
import { buildTimeline, listGradedOccurrences } from '../src/schedule';
import { getToday } from '../src/time';
import { getVialState } from '../src/vials';
import adherenceCases from './cases/adherence.json';
import amountCases from './cases/amount.json';
import drawCases from './cases/draw.json';
import vialCases from './cases/vial.json';

function runAmountCase({ field, text }) {
  const result = parseAmount(text, AMOUNT_SPECS[field]);
  return result.status === 'valid' ? { value: result.value } : { error: result.status };
}

function runDrawCase(given) {
  const draw = calculateDraw(given);
  if (draw.verdict === 'more-than-vial') return { verdict: draw.verdict };
  return {
    verdict: draw.verdict,
    exactUnits: draw.exactUnits.toFraction(),
    shownUnits: draw.shownUnits,
    dosesPerVial: draw.dosesPerVial,
    offerSyringeMl: draw.offers.find((offer) => offer.syringeMl)?.syringeMl ?? null,
    offerWaterMl: draw.offers.find((offer) => offer.waterMl)?.waterMl ?? null,
  };
}

function runVialCase({ vial, readings, logs, today }) {
  const state = getVialState(
    {
      vial,
      isArchived: vial.archived,
      readings: readings.map((reading, index) => ({
        id: String(index).padStart(6, '0'),
        ...reading,
        at: Date.parse(reading.at),
      })),
      logs: logs.flatMap(({ count, ...log }) =>
        Array(count).fill({ ...log, takenAt: Date.parse(log.takenAt) }),
      ),
    },
    today,
  );
  const { remainingMl, dosesLeft, expiresOn, status } = state;
  return { remainingMl: remainingMl.toFraction(), dosesLeft, expiresOn, status };
}

function parseOptionalInstant(text: string | null) {
  return text ? Date.parse(text) : null;
}

function buildCaseTimeline({ setUpAt, versions, pauses, skips, logs }) {
  const omittedFields = {
    intervalDays: null,
    weekdays: null,
    daysOn: null,
    daysOff: null,
    endDate: null,
  };
  return buildTimeline({
    setUpAt: Date.parse(setUpAt),
    archivedAt: null,
    versions: versions.map((version) => ({ ...omittedFields, ...version })),
    pauses: pauses.map(({ from, until }) => ({
      from: Date.parse(from),
      until: parseOptionalInstant(until),
    })),
    skips: skips.map((skip) => Date.parse(skip)),
    logs: logs.map((log, index) => ({
      id: String(index),
      takenAt: Date.parse(log.takenAt),
      scheduledFor: parseOptionalInstant(log.scheduledFor),
    })),
  });
}

function toCaseRatio({ metCount, scoredCount, percent }: AdherenceRatio) {
  return { met: metCount, scored: scoredCount, percent };
}

function runAdherenceCase(given) {
  const now = Date.parse(given.now);
  const deviceTime = { now, timeZone: given.phoneZone };
  const timelines = given.courses.map(buildCaseTimeline);
  const score = scoreAdherence(
    mergeOutcomes(timelines.map((timeline) => listOutcomes(timeline, now))),
    deviceTime,
  );
  return {
    days7: toCaseRatio(score.days7),
    days30: toCaseRatio(score.days30),
    streak: score.streak,
    bestStreak: score.bestStreak,
    latest: timelines.map((timeline) =>
      listGradedOccurrences(timeline, MIN_RECORD_DATE, getToday(deviceTime), now)
        .slice(-4)
        .map(({ at, state }) => `${new Date(at).toISOString().replace('.000', '')} ${state}`),
    ),
  };
}

describe.each([
  ['amount.json', amountCases, runAmountCase],
  ['draw.json', drawCases, runDrawCase],
  ['vial.json', vialCases, runVialCase],
  ['adherence.json', adherenceCases, runAdherenceCase],
])('%s', (_fileName, cases, runCase) => {
  test.each(cases)('$name', ({ given, expect: expected }) => {
    expect(runCase(given)).toEqual(expected);
  });
});
