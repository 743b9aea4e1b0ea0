import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { combineQueries } from '../../data/combine-queries';
import { useHasDoseLogs } from '../../data/dose-logs/hooks';
import { useSiteUsage } from '../../data/sites/hooks';
import { useStack } from '../../data/vials/hooks';
import { useOpenNewVial } from '../../parts/vial/use-open-new-vial';
import { FloatingActionButton } from '../../ui/FloatingActionButton';
import { Screen, ScreenScrollView } from '../../ui/layout/Screen';
import { QueryState } from '../../ui/ScreenStates';
import { EmptyStack } from './EmptyStack';
import { RecordLinks } from './RecordLinks';
import { StackOverview } from './StackOverview';

export function HomeScreen(): ReactElement {
  const openNewVial = useOpenNewVial();
  const query = combineQueries({
    stack: useStack(),
    siteUsage: useSiteUsage(),
    hasDoseLogs: useHasDoseLogs(),
  });
  const hasVials = query.data !== undefined && query.data.stack.entries.length > 0;
  return (
    <Screen title="Drawline" navigation="tab" isScrollable={false}>
      <ScreenScrollView>
        <QueryState query={query}>
          {({ stack, siteUsage, hasDoseLogs }) => (
            <View className="gap-3 pb-12">
              {hasVials ? (
                <StackOverview
                  stack={stack}
                  siteId={siteUsage.suggestedSiteId}
                  hasDoseLogs={hasDoseLogs}
                />
              ) : (
                <EmptyStack hasDoseLogs={hasDoseLogs} onAddVial={openNewVial} />
              )}
              {(hasVials || hasDoseLogs) && <RecordLinks />}
            </View>
          )}
        </QueryState>
      </ScreenScrollView>
      {hasVials && (
        <FloatingActionButton icon={Plus} accessibilityLabel="Add vial" onPress={openNewVial} />
      )}
    </Screen>
  );
}
