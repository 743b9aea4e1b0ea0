import {
  type BodyView,
  countDaysSinceUse,
  findSite,
  getSiteLabel,
  SITES,
} from '@drawline/core/sites';
import Circle from 'lucide-react-native/icons/circle';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { SiteUsage } from '../../data/sites/site-reads';
import { Badge } from '../../ui/Badge';
import { SegmentedControl, type SegmentOption } from '../../ui/fields/SegmentedControl';
import { Text } from '../../ui/Text';
import { BodyFigure } from './BodyFigure';
import { RECENCY_APPEARANCES } from './site-appearance';
import { SiteMarker } from './SiteMarker';

const VIEW_OPTIONS: SegmentOption<BodyView>[] = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
];

interface BodyMapProps {
  usage: SiteUsage;
  selectedSiteId: string | null;
  onSelect: (siteId: string) => void;
}

export function BodyMap({ usage, selectedSiteId, onSelect }: BodyMapProps): ReactElement {
  const { now } = useCurrentTime();
  const [view, setView] = useState(
    findSite(selectedSiteId ?? usage.suggestedSiteId)?.view ?? 'front',
  );
  return (
    <View className="gap-3">
      <SegmentedControl
        accessibilityLabel="Side of the body"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <View className="items-center border-b border-divider">
        <View role="radiogroup" aria-label="Injection sites">
          <BodyFigure view={view} />
          <Text
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="absolute left-0 top-6"
          >
            {view === 'front' ? 'Your right' : 'Your left'}
          </Text>
          <Text
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="absolute right-0 top-6"
          >
            {view === 'front' ? 'Your left' : 'Your right'}
          </Text>
          {SITES.filter((site) => site.view === view).map((site) => (
            <SiteMarker
              key={site.id}
              site={site}
              daysSinceUse={countDaysSinceUse(usage.lastUsedAtBySiteId[site.id], now)}
              isSuggested={site.id === usage.suggestedSiteId}
              isSelected={site.id === selectedSiteId}
              onPress={() => onSelect(site.id)}
            />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {Object.values(RECENCY_APPEARANCES).map((appearance) => (
          <Badge key={appearance.label} {...appearance} />
        ))}
        <Badge
          tone="brand"
          icon={Circle}
          label={`Suggested: ${getSiteLabel(usage.suggestedSiteId)}`}
        />
      </View>
    </View>
  );
}
