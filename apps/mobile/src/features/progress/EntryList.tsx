import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedEntries } from '../../data/use-paged-entries';
import { HistoryLimitNotice } from '../../parts/HistoryLimitNotice';
import { Divider } from '../../ui/ListGroup';
import { QueryState } from '../../ui/ScreenStates';

const GRID_COLUMN_COUNT = 3;

interface EntryListProps<Entry> extends PagedEntries<Entry> {
  layout?: 'rows' | 'grid';
  renderEntry: (entry: Entry) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the entries, above them. */
  children: ReactNode;
}

export function EntryList<Entry extends { id: string }>({
  query,
  hasHiddenEntries,
  loadNextPage,
  layout = 'rows',
  renderEntry,
  emptyState,
  children,
}: EntryListProps<Entry>): ReactElement {
  const entries = query.isError ? [] : (query.data ?? []);

  function renderItem({ item, index }: { item: Entry; index: number }): ReactElement {
    if (layout === 'grid') return <View className="px-1 pb-2">{renderEntry(item)}</View>;
    const isLast = index === entries.length - 1;
    return (
      <View
        className={`mx-1 bg-card ${index === 0 ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`}
      >
        {renderEntry(item)}
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      numColumns={layout === 'grid' ? GRID_COLUMN_COUNT : 1}
      keyExtractor={(entry) => entry.id}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      ListHeaderComponent={<View className="gap-3 px-1 py-3">{children}</View>}
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      ListFooterComponent={
        <View className="px-1 pb-10 pt-3">{hasHiddenEntries && <HistoryLimitNotice />}</View>
      }
      // By default FlashList keeps the visible row in position, which would scroll past a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 12 }}
    />
  );
}
