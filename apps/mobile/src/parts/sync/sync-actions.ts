import type { SyncEngine } from '../../data/sync/sync-engine';
import { requestChoice, requestConfirmation, showAlert } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { JOIN_FAILURE_MESSAGES, UNREACHABLE_MESSAGE } from './sync-text';

/** Asks before using or replacing a key that outlived an uninstall. */
export async function requestEnableSync(engine: SyncEngine): Promise<void> {
  const leftoverKey = await engine.findLeftoverKey();
  if (leftoverKey === null) return engine.enableSync();
  const choice = await requestChoice<'reuse' | 'replace'>({
    title: 'Use your earlier sync code?',
    message:
      'This phone still has the code from an earlier install. Using it brings back the records synced with it. A new code replaces it for good.',
    actions: [
      { label: 'Use earlier code', value: 'reuse' },
      { label: 'Start with a new code', variant: 'secondary', value: 'replace' },
    ],
  });
  if (choice === null) return;
  if (choice === 'replace') return engine.enableSync();
  const result = await engine.joinGroup(leftoverKey);
  if (result !== 'joined')
    await showAlert({ title: 'Sync is still off', message: JOIN_FAILURE_MESSAGES[result] });
}

export async function requestEraseGroup(engine: SyncEngine): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Erase the server’s copy?',
    message:
      'Sync turns off on all your phones and this sync code stops working. Each phone keeps the records it has.',
    confirmLabel: 'Erase',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const result = await engine.eraseGroup();
  if (result === 'erased') showToast({ message: 'The server’s copy was erased' });
  else await showAlert({ title: 'Could not erase the copy', message: UNREACHABLE_MESSAGE });
}
