import { formatDoseUnits } from '@drawline/core/draw';
import type { DoseLog } from '@drawline/core/records';
import { getSiteLabel } from '@drawline/core/sites';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useCourseTimeline } from '../../data/courses/hooks';
import { useCurrentTime } from '../../data/current-time';
import type { DoseLogEntry } from '../../data/dose-logs/reads';
import { describeTiming } from '../../parts/dose/counts-as-text';
import { formatLoggedDose, getLoggedCompoundName } from '../../parts/dose/dose-log-text';
import { Card } from '../../ui/Card';
import { formatTime } from '../../ui/format/dates';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_CLASS } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function HistoryRow({ entry }: { entry: DoseLogEntry }): ReactElement {
  const { timeZone } = useCurrentTime();
  const { log } = entry;
  return (
    <Card isFlush>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/dose/${log.id}`)}
        className={`${LIST_ROW_CLASS} active:opacity-60`}
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row justify-between gap-3">
            <Text variant="bodyStrong" className="shrink">
              {getLoggedCompoundName(entry)}
            </Text>
            <Text variant="mono" className="shrink-0">
              {formatTime(log.takenAt, timeZone)}
            </Text>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="monoCaption">
              {formatLoggedDose(entry)} · {formatDoseUnits(log)}
            </Text>
            <LogTiming log={log} />
          </View>
          {log.siteId !== null && (
            <Text variant="caption" color="muted">
              {getSiteLabel(log.siteId)}
            </Text>
          )}
          {log.note !== null && (
            <Text variant="caption" numberOfLines={2}>
              {log.note}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
    </Card>
  );
}

/** Needs the course's whole history, so it appears after the rest of the row. */
function LogTiming({ log }: { log: DoseLog }): ReactElement | null {
  const timeline = useCourseTimeline(log.courseId).data;
  if (!timeline) return null;
  const occurrence = timeline.occurrenceByLogId.get(log.id);
  return (
    <Text variant="caption" color="muted">
      {occurrence ? describeTiming(occurrence.at, log.takenAt) : 'extra'}
    </Text>
  );
}
