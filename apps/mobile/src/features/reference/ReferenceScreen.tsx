import { canReadCompound } from '@drawline/core/plans';
import {
  type Compound,
  listCompoundNames,
  MAX_SEARCH_LENGTH,
  REGULATORY_STATUS_LABELS,
  searchCompounds,
} from '@drawline/reference';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTier } from '../../data/plans/hooks';
import { TextField } from '../../ui/fields/TextField';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/layout/Screen';
import { Divider } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/ScreenStates';

export function ReferenceScreen(): ReactElement {
  const listRef = useRef<FlashListRef<Compound>>(null);
  const [searchText, setSearchText] = useState('');
  const compounds = useMemo(() => searchCompounds(searchText), [searchText]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen title="Reference" navigation="tab" isScrollable={false}>
      <View className="border-b border-divider px-4 py-3">
        <TextField
          label="Search"
          placeholder="Name, alias or brand"
          value={searchText}
          onChangeText={changeSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <FlashList
        ref={listRef}
        data={compounds}
        keyExtractor={(compound) => compound.id}
        renderItem={renderCompound}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No compound found"
            message="Check the spelling, or try another name for it."
          />
        }
        // By default FlashList keeps the visible row in position, which would hide better matches above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 32 }}
      />
    </Screen>
  );
}

function renderCompound({ item }: { item: Compound }): ReactElement {
  return <CompoundRow compound={item} />;
}

function CompoundRow({ compound }: { compound: Compound }): ReactElement {
  const isLocked = !canReadCompound(useTier(), compound);
  const otherNames = listCompoundNames(compound).slice(1).join(', ');
  return (
    <View className="bg-card px-0.5">
      <ListRow
        title={compound.name}
        subtitle={[REGULATORY_STATUS_LABELS[compound.regulatoryStatus], otherNames]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          isLocked && (
            <View role="img" aria-label="Premium" collapsable={false}>
              <Icon icon={Lock} size={16} />
            </View>
          )
        }
        onPress={() => router.navigate(`/compound/${compound.id}`)}
      />
    </View>
  );
}
