import { type ReactElement, useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../src/ui/Badge';
import { SheetModal } from '../../src/ui/overlays/Sheet';
import { useDevState } from '../dev-state';
import { AssistantControls } from './AssistantControls';
import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { FaultControls } from './FaultControls';
import { HealthControls } from './HealthControls';
import { NotificationBanner } from './NotificationBanner';
import { NotificationControls } from './NotificationControls';
import { SampleDataControls } from './SampleDataControls';
import { SyncControls } from './SyncControls';

export function DevPanel(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const showsPanelButton = useDevState((state) => state.showsPanelButton);
  const [isOpen, setIsOpen] = useState(false);
  if (!showsPanelButton) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        className="absolute right-[104px] h-14 justify-center active:opacity-60"
        style={{ top: insets.top }}
      >
        <Badge label="DEV" tone="brand" />
      </Pressable>
      {Platform.OS === 'web' && <NotificationBanner />}
      {isOpen && (
        <SheetModal title="Dev panel" onClose={() => setIsOpen(false)}>
          <SampleDataControls />
          <BillingControls />
          <ClockControls />
          <FaultControls />
          <HealthControls />
          <SyncControls />
          <AssistantControls />
          {Platform.OS === 'web' && <NotificationControls />}
        </SheetModal>
      )}
    </>
  );
}
