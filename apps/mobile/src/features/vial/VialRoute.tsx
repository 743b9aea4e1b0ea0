import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { Fragment, type ReactElement, useState } from 'react';
import { useStack } from '../../data/vials/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';

interface VialRouteProps {
  title: string;
  /** Keeps the last entry after the vial is archived, so that an open form loses no input. */
  keepsLastEntry?: boolean;
  children: (entry: StackEntry) => ReactElement;
}

/** Renders `children` with the stack entry of the route's `vialId`, or a screen that says why not. */
export function VialRoute({
  title,
  keepsLastEntry = false,
  children,
}: VialRouteProps): ReactElement {
  const { vialId } = useLocalSearchParams<{ vialId: string }>();
  const stack = useStack();
  const [lastEntry, setLastEntry] = useState<StackEntry>();
  const entry = [...(stack.data?.entries ?? []), lastEntry].find(
    (candidate) => candidate?.vial.id === vialId,
  );
  if (keepsLastEntry && entry !== lastEntry) setLastEntry(entry);

  if (entry) return <Fragment key={vialId}>{children(entry)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryState query={stack}>
        {() => (
          <EmptyState
            icon={Archive}
            title="This vial is not in your stack"
            message="It may have been replaced or deleted. Doses logged from it stay in your history."
          >
            <Button label="Go to Home" variant="secondary" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
