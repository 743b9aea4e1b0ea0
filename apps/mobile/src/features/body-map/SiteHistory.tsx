import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { useSiteHistory } from '../../data/sites/hooks';
import type { DoseLogEntry } from '../../data/dose-logs/reads';
import { formatLoggedDose, getLoggedCompoundName } from '../../parts/dose/dose-log-text';
import { HistoryLimitNotice } from '../../parts/HistoryLimitNotice';
import { Button } from '../../ui/Button';
import { formatDateTime } from '../../ui/format/dates';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

export function SiteHistory({ siteId }: { siteId: string }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row indicates whether another page exists.
  const historyQuery = useSiteHistory(siteId, rowCount + 1);
  return (
    <QueryState query={historyQuery}>
      {(entries) => (
        <>
          {entries.length > 0 && (
            <ListGroup>
              {entries.slice(0, rowCount).map((entry) => (
                <SiteHistoryRow key={entry.log.id} entry={entry} />
              ))}
            </ListGroup>
          )}
          {entries.length > rowCount ? (
            <Button
              label="Show earlier doses"
              variant="secondary"
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          ) : (
            <HistoryLimitNotice />
          )}
        </>
      )}
    </QueryState>
  );
}

function SiteHistoryRow({ entry }: { entry: DoseLogEntry }): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <ListRow
      title={getLoggedCompoundName(entry)}
      subtitle={formatDateTime(entry.log.takenAt, currentTime)}
      trailing={<Text variant="monoCaption">{formatLoggedDose(entry)}</Text>}
      onPress={() => router.navigate(`/dose/${entry.log.id}`)}
    />
  );
}
