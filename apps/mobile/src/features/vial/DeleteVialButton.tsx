import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { archiveVial } from '../../data/vials/vial-commands';
import type { VialSummary } from '../../data/vials/vial-summary';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { useAsyncAction } from '../../ui/use-async-action';

interface DeleteVialButtonProps {
  summary: VialSummary;
  /** Called before Home opens. */
  onDeleted?: () => void;
}

export function DeleteVialButton({ summary, onDeleted }: DeleteVialButtonProps): ReactElement {
  const database = useDatabase();

  const deleteVial = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${summary.name}?`,
      message:
        'The vial is archived, and its schedule and reminders end for good. Its logged doses stay in your history. To carry on with a new vial, use Replace vial instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => archiveVial(transaction, summary.vial.id));
    onDeleted?.();
    router.dismissTo('/');
    showToast({ message: 'Vial deleted. Its doses stay in your history.' });
  });

  return <Button variant="destructive" icon={Trash} label="Delete vial" onPress={deleteVial.run} />;
}
