import { FREE_HISTORY_DAYS } from '@drawline/core/plans';
import type { WeightEntry } from '@drawline/core/records';
import { addDays, getDayStart } from '@drawline/core/time';
import { formatWeight, formatWeightChange } from '@drawline/core/weight';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../../data/current-time';
import { useDatabaseQuery } from '../../../data/database/hooks';
import { useHistoryLimit } from '../../../data/plans/hooks';
import { useSettings } from '../../../data/settings/hooks';
import { readWeightSamples } from '../../../data/weights/weight-store';
import { Card } from '../../../ui/Card';
import { SegmentedControl, type SegmentOption } from '../../../ui/fields/SegmentedControl';
import { openPaywall } from '../../../ui/layout/navigation';
import { QueryState } from '../../../ui/ScreenStates';
import { Text } from '../../../ui/Text';
import { WeightChart } from './WeightChart';

/** Each value is a number of days that ends today. */
const RANGE_OPTIONS: SegmentOption<number>[] = [
  { value: FREE_HISTORY_DAYS, label: `${FREE_HISTORY_DAYS} days` },
  { value: 365, label: '1 year' },
  { value: Infinity, label: 'All' },
];

export function WeightTrendCard({ latestEntry }: { latestEntry: WeightEntry }): ReactElement {
  const { today, timeZone } = useCurrentTime();
  const { unitsWeight: unit } = useSettings();
  const maxDayCount = useHistoryLimit() === null ? Infinity : FREE_HISTORY_DAYS;
  const [selectedDayCount, setSelectedDayCount] = useState(FREE_HISTORY_DAYS);
  const dayCount = Math.min(selectedDayCount, maxDayCount);
  const since = dayCount === Infinity ? 0 : getDayStart(addDays(today, 1 - dayCount), timeZone);
  const samplesQuery = useDatabaseQuery({
    key: ['weight-samples', since],
    topics: ['weightEntry'],
    read: (orm) => readWeightSamples(orm, since),
    keepsPreviousData: true,
  });
  const [firstSample, secondSample] = samplesQuery.data ?? [];

  function selectRange(value: number): void {
    setSelectedDayCount(value);
    if (value > maxDayCount) openPaywall('history');
  }

  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View accessible>
          <Text variant="label" color="muted">
            Latest
          </Text>
          <Text variant="monoTitle" color="brand">
            {formatWeight(latestEntry.kg, unit)}
          </Text>
        </View>
        {firstSample && secondSample && (
          <View accessible className="items-end justify-between">
            <Text variant="label" color="muted">
              Change
            </Text>
            <Text variant="monoStrong">
              {formatWeightChange(firstSample.kg, latestEntry.kg, unit)}
            </Text>
          </View>
        )}
      </View>
      <View className="min-h-44 justify-center">
        <QueryState query={samplesQuery}>
          {(samples) => <WeightChart samples={samples} unit={unit} />}
        </QueryState>
      </View>
      <SegmentedControl
        accessibilityLabel="Chart range"
        options={RANGE_OPTIONS.map((option) => ({
          ...option,
          isLocked: option.value > maxDayCount,
        }))}
        value={dayCount}
        onChange={selectRange}
      />
    </Card>
  );
}
