import type { ReactElement } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { updateSettings } from '../../data/settings/settings-store';
import { getVialName } from '../../data/vial-name';
import { readStack, type StackEntry } from '../../data/vials/stack';
import { createVial, replaceVial } from '../../data/vials/vial-commands';
import { openPaywall } from '../../ui/layout/navigation';
import type { VialDraft } from '../draw/vial-draft-store';
import { useRequestPermissionAfterFirstVial } from '../notifications/use-notification-permission';
import { NewScheduleEditor } from '../schedule-form/NewScheduleEditor';
import { confirmScheduleChange, requestReplacedEntry, showArchivedAlert } from './confirmations';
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

  async function saveVial(formResult: VialFormResult): Promise<boolean> {
    const { entries } = await database.read((orm) => readStack(orm, currentTime));
    const replacedEntry = await requestReplacedEntry(getVialName(formResult.fields), entries);
    if (replacedEntry === null) return false;
    return replacedEntry === 'none'
      ? startCourse(formResult)
      : continueCourse(replacedEntry, formResult);
  }

  async function startCourse({ fields, rule }: VialFormResult): Promise<boolean> {
    const result = await database.write(async (transaction) => {
      await updateSettings(transaction, { onboardingCompleted: true });
      return createVial(transaction, fields, rule);
    });
    // The Paywall opens above the editor, which keeps its input.
    if (result === 'limit-reached') openPaywall('vials');
    return result === 'saved';
  }

  /** Saves the form as the successor of `entry`, and its schedule as an edit of that course. */
  async function continueCourse(
    entry: StackEntry,
    { fields, rule }: VialFormResult,
  ): Promise<boolean> {
    const initialRule = entry.course.versions.at(-1) ?? rule;
    const scheduleChange = { initialRule, rule, correctsStartDate: false };
    if (!(await confirmScheduleChange(database, entry, scheduleChange, currentTime))) return false;
    const result = await database.write((transaction) =>
      replaceVial(transaction, entry.vial.id, fields, scheduleChange),
    );
    if (result === 'archived') await showArchivedAlert();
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
