import type { ReactElement } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { updateSettings } from '../../data/settings/settings-store';
import { createVial } from '../../data/vials/vial-commands';
import { openPaywall } from '../../ui/layout/navigation';
import type { VialDraft } from '../draw/vial-draft-store';
import { useRequestPermissionAfterFirstVial } from '../notifications/use-notification-permission';
import { NewScheduleEditor } from '../schedule-form/NewScheduleEditor';
import { createVialFormValues, type VialFormResult } from './vial-schema';
import { VialEditor } from './VialEditor';

interface NewVialEditorProps {
  draft?: VialDraft | null;
  onSaved?: () => void;
}

/** Saving also completes onboarding, whose last step is this editor. */
export function NewVialEditor({ draft = null, onSaved }: NewVialEditorProps): ReactElement {
  const database = useDatabase();
  const currentTime = useCurrentTime();
  const requestPermission = useRequestPermissionAfterFirstVial();

  async function saveVial({ fields, rule }: VialFormResult): Promise<boolean> {
    const result = await database.write(async (transaction) => {
      await updateSettings(transaction, { onboardingCompleted: true });
      return createVial(transaction, fields, rule);
    });
    // The Paywall opens above the editor, which keeps its input.
    if (result === 'limit-reached') openPaywall('vials');
    return result === 'saved';
  }

  function handleSaved(): void {
    onSaved?.();
    void requestPermission();
  }

  return (
    <VialEditor
      title="New vial"
      saveLabel="Save vial"
      initialValues={createVialFormValues(draft, currentTime)}
      prefillsShelfLife
      scheduleEditor={<NewScheduleEditor />}
      onSave={saveVial}
      onSaved={handleSaved}
    />
  );
}
