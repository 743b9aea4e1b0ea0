import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useSettings } from '../../data/settings/hooks';
import { useSyncEngine, useSyncStatus } from '../../data/sync/hooks';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { ShowSyncCodeRow } from './ShowSyncCodeRow';
import { requestEnableSync, requestEraseGroup } from './sync-actions';
import { SyncStatusRow } from './SyncStatusRow';
import { SyncStoppedNotice } from './SyncStoppedNotice';

export function SyncSettingsSection(): ReactElement {
  const engine = useSyncEngine();
  return (
    <Section title="Sync">
      {engine ? (
        <SyncSettings engine={engine} />
      ) : (
        <ListGroup>
          <ListRow
            icon={CloudOff}
            title="Cloud sync"
            subtitle="Sync is unavailable in this build. Your records stay on this phone."
          />
        </ListGroup>
      )}
    </Section>
  );
}

function SyncSettings({ engine }: { engine: SyncEngine }): ReactElement {
  const { cloudSync } = useSettings();
  const { data: status } = useSyncStatus();
  const setEnabled = useAsyncAction((isEnabled: boolean) =>
    isEnabled ? requestEnableSync(engine) : engine.disableSync(),
  );
  const eraseGroup = useAsyncAction(() => requestEraseGroup(engine));
  const isMember = status?.membership === 'member';
  return (
    <>
      <SyncStoppedNotice />
      <ListGroup>
        <SwitchRow
          icon={Cloud}
          title="Cloud sync"
          subtitle={
            isMember && !cloudSync
              ? 'Changes wait on this phone. The server keeps its copy.'
              : 'Keep the same records on your phones'
          }
          value={cloudSync}
          onChange={setEnabled.run}
        />
        {cloudSync && status && <SyncStatusRow engine={engine} status={status} />}
        {isMember && <ShowSyncCodeRow engine={engine} />}
        <ListRow
          icon={Smartphone}
          title="Enter sync code"
          onPress={() => router.navigate('/sync')}
        />
        {isMember && (
          <ListRow
            icon={CloudOff}
            title="Erase the server’s copy"
            isDestructive
            onPress={eraseGroup.run}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="muted">
        Sync uploads your vials, schedules, doses, weights and side effects, encrypted so that the
        server cannot read them. Photos, assistant chats, settings and your subscription stay on
        this phone.
      </Text>
      {cloudSync && (
        <Text variant="caption" color="muted">
          A phone syncs only while Drawline is open, so it may still remind you of a dose that you
          already logged on another.
        </Text>
      )}
    </>
  );
}
