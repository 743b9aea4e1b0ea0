import { SYNC_CODE_LENGTH, syncCodeSchema } from '@drawline/core/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSyncEngine, useSyncStatus } from '../../data/sync/hooks';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { JOIN_FAILURE_MESSAGES } from '../../parts/sync/sync-text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { goBack } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlays/Toast';
import { EmptyState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

const TITLE = 'Enter sync code';
/** Leaves room for any spacing that a pasted code has. */
const MAX_INPUT_LENGTH = 200;

const formSchema = z.object({ code: syncCodeSchema });

export function EnterSyncCodeScreen(): ReactElement {
  const engine = useSyncEngine();
  if (engine) return <SyncCodeForm engine={engine} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={CloudOff}
        title="Sync is unavailable in this build"
        message="Your records stay on this phone."
      />
    </Screen>
  );
}

function SyncCodeForm({ engine }: { engine: SyncEngine }): ReactElement {
  const navigation = useNavigation();
  const isMember = useSyncStatus().data?.membership === 'member';
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const disableDiscardGuard = useDiscardGuard(fieldState.isDirty);

  const joinGroup = useAsyncAction(
    form.handleSubmit(async ({ code: syncKey }) => {
      const result = await engine.joinGroup(syncKey);
      if (result !== 'joined') {
        form.setError('code', { message: JOIN_FAILURE_MESSAGES[result] });
        return;
      }
      showToast({ message: 'Sync is on' });
      disableDiscardGuard();
      // The user may have left the screen while the request was pending.
      if (navigation.isFocused()) goBack();
    }),
  );

  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Join and merge" isBusy={joinGroup.isRunning} onPress={joinGroup.run} />
      }
    >
      <Card>
        <Text>On your other phone, open Settings and choose “Show sync code”.</Text>
        <TextField
          ref={field.ref}
          label="Sync code"
          hint={`${SYNC_CODE_LENGTH} letters and digits. Capitals and spaces do not matter.`}
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          maxLength={MAX_INPUT_LENGTH}
          multiline
          numberOfLines={4}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
      </Card>
      <Notice
        title="The records of both phones are merged"
        message="A vial that you set up on both phones will appear twice, each with its own doses due. Delete one of the two."
      />
      {isMember && (
        <Notice
          tone="caution"
          message="This phone already has a sync code. A different code replaces it, and this phone stops syncing with phones that use the old one."
        />
      )}
    </Screen>
  );
}
