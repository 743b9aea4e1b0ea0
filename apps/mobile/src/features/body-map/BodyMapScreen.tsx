import { countDaysSinceUse, getSiteLabel } from '@drawline/core/sites';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { useSiteUsage } from '../../data/sites/hooks';
import type { SiteUsage } from '../../data/sites/site-reads';
import { BodyMap } from '../../parts/sites/BodyMap';
import { describeLastUse } from '../../parts/sites/site-appearance';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { QueryState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';
import { SiteHistory } from './SiteHistory';

export function BodyMapScreen(): ReactElement {
  const usageQuery = useSiteUsage();
  return (
    <Screen title="Body map">
      <QueryState query={usageQuery}>{(usage) => <BodyMapContent usage={usage} />}</QueryState>
    </Screen>
  );
}

function BodyMapContent({ usage }: { usage: SiteUsage }): ReactElement {
  const { now } = useCurrentTime();
  const [siteId, setSiteId] = useState(usage.suggestedSiteId);
  const daysSinceUse = countDaysSinceUse(usage.lastUsedAtBySiteId[siteId], now);
  return (
    <>
      <Card>
        <BodyMap usage={usage} selectedSiteId={siteId} onSelect={setSiteId} />
      </Card>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {getSiteLabel(siteId)}
        </Text>
        <Text variant="caption" color="muted">
          {describeLastUse(daysSinceUse)}
        </Text>
      </View>
      {daysSinceUse !== null && <SiteHistory key={siteId} siteId={siteId} />}
    </>
  );
}
