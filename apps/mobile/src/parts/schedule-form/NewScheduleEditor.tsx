import { countMissedAtSetUp } from '@drawline/core/adherence';
import { buildTimeline, EARLIEST_INSTANT } from '@drawline/core/schedule';
import { type ReactElement, useMemo } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { describeMissedDoses } from './schedule-text';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleSummary } from './ScheduleSummary';
import { useScheduleField } from './use-schedule-field';

/** A course set up before every dose, so that the preview lists one due earlier today, as Home will. */
const EMPTY_HISTORY = {
  setUpAt: EARLIEST_INSTANT,
  pauses: [],
  archivedAt: null,
  skips: [],
  logs: [],
};

export function NewScheduleEditor(): ReactElement {
  const { rule, fieldProps } = useScheduleField();
  const { now } = useCurrentTime();
  const missedCount = useMemo(() => (rule ? countMissedAtSetUp(rule, now) : 0), [rule, now]);
  return (
    <>
      <ScheduleFields {...fieldProps}>
        {missedCount > 0 && (
          <Notice
            tone="caution"
            title="This starts in the past"
            message={describeMissedDoses(missedCount)}
          />
        )}
      </ScheduleFields>
      {rule && (
        <Card>
          <ScheduleSummary
            timeline={buildTimeline({
              ...EMPTY_HISTORY,
              versions: [{ ...rule, from: rule.startDate }],
            })}
          />
        </Card>
      )}
    </>
  );
}
