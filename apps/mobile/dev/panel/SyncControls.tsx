import type { ReactElement } from 'react';
import { deriveCredentials } from '../../src/data/sync/credentials';
import { useSyncEngine, useSyncStatus } from '../../src/data/sync/hooks';
import { useServices } from '../../src/services/services-context';
import { Button } from '../../src/ui/Button';
import { useAsyncAction } from '../../src/ui/use-async-action';
import { getBackendUrl, useDevState } from '../dev-state';
import { ChoiceField } from './ChoiceField';

export function SyncControls(): ReactElement {
  const { cipher, sync } = useServices();
  const engine = useSyncEngine();
  const isMember = useSyncStatus().data?.membership === 'member';
  const syncMode = useDevState((state) => state.syncMode);
  const eraseFromOtherDevice = useAsyncAction(
    async () => {
      const syncKey = await engine?.findGroupKey();
      if (!syncKey) return;
      const { token } = await deriveCredentials(cipher, syncKey);
      await sync?.eraseGroup(token);
      await engine?.syncRecords();
    },
    { title: 'Could not erase the group', message: 'The sync server did not reply.' },
  );
  return (
    <>
      {getBackendUrl() === null && (
        <ChoiceField
          label="Sync server response"
          options={['succeed', 'slow', 'fail']}
          value={syncMode}
          onChange={(mode) => useDevState.setState({ syncMode: mode })}
        />
      )}
      {isMember && (
        <Button
          label="Erase the sync group as another phone"
          variant="secondary"
          onPress={eraseFromOtherDevice.run}
        />
      )}
    </>
  );
}
