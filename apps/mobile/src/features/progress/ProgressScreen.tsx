import { type ReactElement, useState } from 'react';
import { AdherenceSummary } from '../../parts/adherence/AdherenceSummary';
import { SegmentedControl, type SegmentOption } from '../../ui/fields/SegmentedControl';
import { Screen } from '../../ui/layout/Screen';
import { PhotosTab } from './photos/PhotosTab';
import { SideEffectsTab } from './side-effects/SideEffectsTab';
import { WeightTab } from './weight/WeightTab';

const TAB_COMPONENTS = { weight: WeightTab, photos: PhotosTab, sideEffects: SideEffectsTab };

type TabName = keyof typeof TAB_COMPONENTS;

const TAB_OPTIONS: SegmentOption<TabName>[] = [
  { value: 'weight', label: 'Weight' },
  { value: 'photos', label: 'Photos' },
  { value: 'sideEffects', label: 'Side effects' },
];

export function ProgressScreen(): ReactElement {
  const [tabName, setTabName] = useState<TabName>('weight');
  const SelectedTab = TAB_COMPONENTS[tabName];
  return (
    <Screen title="Progress" navigation="tab" isScrollable={false}>
      <SelectedTab
        header={
          <>
            <AdherenceSummary />
            <SegmentedControl
              accessibilityLabel="Progress section"
              options={TAB_OPTIONS}
              value={tabName}
              onChange={setTabName}
            />
          </>
        }
      />
    </Screen>
  );
}
