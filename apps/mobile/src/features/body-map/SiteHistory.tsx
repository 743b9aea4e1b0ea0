import { formatDose } from '@drawline/core/amounts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { useSiteHistory } from '../../data/sites/hooks';
import type { SiteHistoryEntry } from '../../data/sites/site-reads';
import { getVialName } from '../../data/vial-name';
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
                <SiteHistoryRow key={entry.log.id} {...entry} />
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

function SiteHistoryRow({ log, vial }: SiteHistoryEntry): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <ListRow
      title={vial ? getVialName(vial) : 'Vial not synced yet'}
      subtitle={formatDateTime(log.takenAt, currentTime)}
      trailing={
        <Text variant="monoCaption">{formatDose(log.doseMcg, vial?.doseUnit ?? 'mcg')}</Text>
      }
      onPress={() => router.navigate(`/dose/${log.id}`)}
    />
  );
}
