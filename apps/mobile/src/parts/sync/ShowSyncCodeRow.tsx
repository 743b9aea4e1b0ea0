import { formatSyncCode } from '@drawline/core/sync';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

export function ShowSyncCodeRow({ engine }: { engine: SyncEngine }): ReactElement {
  const [syncCode, setSyncCode] = useState<string | null>(null);
  const showCode = useAsyncAction(
    async () => {
      const syncKey = await engine.findGroupKey();
      if (syncKey === null) throw new Error('The key store has no sync key');
      setSyncCode(formatSyncCode(syncKey));
    },
    {
      title: 'Could not read the sync code',
      message: 'Try again, or show it on another of your phones.',
    },
  );
  return (
    <>
      <ListRow icon={KeyRound} title="Show sync code" onPress={showCode.run} />
      {syncCode !== null && <SyncCodeSheet syncCode={syncCode} onClose={() => setSyncCode(null)} />}
    </>
  );
}

interface SyncCodeSheetProps {
  syncCode: string;
  onClose: () => void;
}

function SyncCodeSheet({ syncCode, onClose }: SyncCodeSheetProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const copyCode = useAsyncAction(async () => setIsCopied(await setStringAsync(syncCode)), {
    title: 'Could not copy the code',
    message: 'Type it on your other phone instead.',
  });
  return (
    <Sheet title="Your sync code" onClose={onClose}>
      <Text>On your other phone, open Settings and choose “Enter sync code”.</Text>
      <View className="items-center rounded-[10px] bg-page p-4">
        <Text selectable variant="monoStrong" className="max-w-[220px] text-center tracking-[2px]">
          {syncCode}
        </Text>
      </View>
      <Button
        label={isCopied ? 'Copied' : 'Copy code'}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={copyCode.run}
      />
      <Notice message="Anyone with this code can read and change your synced records. Keep a copy somewhere safe: if you lose your phones, nobody can recover it for you." />
    </Sheet>
  );
}
