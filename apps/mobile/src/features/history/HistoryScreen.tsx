import { toLocalDateTime } from '@drawline/core/time';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { type DoseLogEntry, readDoseHistory } from '../../data/dose-logs/reads';
import { usePagedEntries } from '../../data/use-paged-entries';
import { HistoryLimitNotice } from '../../parts/HistoryLimitNotice';
import { formatRelativeDate } from '../../ui/format/dates';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { Section } from '../../ui/Section';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const { timeZone, today } = useCurrentTime();
  const { query, hasHiddenEntries, loadNextPage } = usePagedEntries(
    ['doseLog', 'vial'],
    readDoseHistory,
  );
  const entries = query.isError ? [] : (query.data ?? []);

  function renderItem({ item, index }: ListRenderItemInfo<DoseLogEntry>): ReactElement {
    const { date } = toLocalDateTime(item.log.takenAt, timeZone);
    const newerLog = entries[index - 1]?.log;
    const continuesDay = newerLog && toLocalDateTime(newerLog.takenAt, timeZone).date === date;
    const row = <HistoryRow entry={item} />;
    return (
      <View className="px-4 pt-2">
        {continuesDay ? row : <Section title={formatRelativeDate(date, today)}>{row}</Section>}
      </View>
    );
  }

  return (
    <Screen
      title="Dose history"
      isScrollable={false}
      headerActions={
        <IconButton
          icon={Plus}
          accessibilityLabel="Log a dose"
          color="onBar"
          onPress={() => router.navigate('/dose/new')}
        />
      }
    >
      <FlashList
        data={entries}
        keyExtractor={({ log }) => log.id}
        renderItem={renderItem}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon={History}
                title="No doses to show"
                message="Log a dose from Home, or with the plus button above."
              />
            )}
          </QueryState>
        }
        ListFooterComponent={
          <View className="px-4 pb-10 pt-3">{hasHiddenEntries && <HistoryLimitNotice />}</View>
        }
      />
    </Screen>
  );
}
