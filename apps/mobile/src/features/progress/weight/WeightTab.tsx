import type { WeightEntry } from '@drawline/core/records';
import { toLocalDateTime } from '@drawline/core/time';
import { formatWeight } from '@drawline/core/weight';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useCurrentTime } from '../../../data/current-time';
import { useSettings } from '../../../data/settings/hooks';
import { usePagedEntries } from '../../../data/use-paged-entries';
import { readWeightEntries } from '../../../data/weights/weight-store';
import { HealthSyncRow } from '../../../parts/health/HealthSyncRow';
import { Button } from '../../../ui/Button';
import { formatClockTime, formatRelativeDate } from '../../../ui/format/dates';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { EmptyState } from '../../../ui/ScreenStates';
import { Text } from '../../../ui/Text';
import { EntryList } from '../EntryList';
import { WeightSheet } from './WeightSheet';
import { WeightTrendCard } from './WeightTrendCard';

export function WeightTab({ header }: { header: ReactNode }): ReactElement {
  const entries = usePagedEntries(['weightEntry'], readWeightEntries);
  const [editor, setEditor] = useState<{ entry: WeightEntry | null } | null>(null);
  const latestEntry = entries.query.data?.[0];
  return (
    <>
      <EntryList
        {...entries}
        renderEntry={(entry) => <WeightRow entry={entry} onPress={() => setEditor({ entry })} />}
        emptyState={
          <EmptyState
            icon={Weight}
            title="No weights to show"
            message="Add a weight to start your chart."
          />
        }
      >
        {header}
        <Button label="Add weight" icon={Plus} onPress={() => setEditor({ entry: null })} />
        {latestEntry && <WeightTrendCard latestEntry={latestEntry} />}
        <ListGroup>
          <HealthSyncRow />
        </ListGroup>
      </EntryList>
      {editor && <WeightSheet entry={editor.entry} onClose={() => setEditor(null)} />}
    </>
  );
}

function WeightRow({ entry, onPress }: { entry: WeightEntry; onPress: () => void }): ReactElement {
  const { timeZone, today } = useCurrentTime();
  const { unitsWeight } = useSettings();
  const { date, time } = toLocalDateTime(entry.at, timeZone);
  return (
    <ListRow
      title={formatRelativeDate(date, today)}
      subtitle={
        <>
          <Text variant="monoCaption" color="muted">
            {formatClockTime(time)}
          </Text>
          {entry.source === 'health' && ' · Imported'}
        </>
      }
      trailing={<Text variant="monoStrong">{formatWeight(entry.kg, unitsWeight)}</Text>}
      onPress={onPress}
    />
  );
}
