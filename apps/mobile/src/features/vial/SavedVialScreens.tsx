import type { ScheduleRule } from '@drawline/core/schedule';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { replaceVial, updateVial } from '../../data/vials/vial-commands';
import { SavedScheduleEditor } from '../../parts/schedule-form/SavedScheduleEditor';
import {
  confirmScheduleChange,
  confirmSolutionChange,
  showArchivedAlert,
} from '../../parts/vial-form/confirmations';
import {
  getVialPatch,
  toVialFormValues,
  type VialFormResult,
} from '../../parts/vial-form/vial-schema';
import { VialEditor } from '../../parts/vial-form/VialEditor';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlays/Toast';
import { EmptyState } from '../../ui/ScreenStates';
import { CorrectLevelRow } from './CorrectLevelRow';
import { DeleteVialButton } from './DeleteVialButton';
import { VialRoute } from './VialRoute';

const MODE_TEXT = {
  edit: { title: 'Edit vial', saveLabel: 'Save changes', savedMessage: 'Changes saved' },
  replace: { title: 'Replace vial', saveLabel: 'Start new vial', savedMessage: 'Vial replaced' },
};

interface SavedVialEditorProps {
  /** `replace` saves the form as the successor of the vial. */
  mode: 'edit' | 'replace';
  entry: StackEntry;
  savedRule: ScheduleRule;
}

export function EditVialScreen(): ReactElement {
  return <SavedVialScreen mode="edit" />;
}

export function ReplaceVialScreen(): ReactElement {
  return <SavedVialScreen mode="replace" />;
}

function SavedVialScreen({ mode }: Pick<SavedVialEditorProps, 'mode'>): ReactElement {
  const { title } = MODE_TEXT[mode];
  return (
    <VialRoute title={title} keepsLastEntry>
      {(entry) => {
        const savedRule = entry.course.versions.at(-1);
        if (savedRule) return <SavedVialEditor mode={mode} entry={entry} savedRule={savedRule} />;
        return (
          <Screen title={title}>
            <EmptyState
              icon={RefreshCw}
              title="This vial is still syncing"
              message="You can change it once its schedule has arrived from your other phone."
            />
          </Screen>
        );
      }}
    </VialRoute>
  );
}

function SavedVialEditor({ mode, entry, savedRule }: SavedVialEditorProps): ReactElement {
  const database = useDatabase();
  const currentTime = useCurrentTime();
  // Sync can update `entry` while the form is open. The user's changes are relative to this snapshot.
  const [{ initialVial, initialRule }] = useState({
    initialVial: entry.vial,
    initialRule: savedRule,
  });
  const { title, saveLabel, savedMessage } = MODE_TEXT[mode];
  const isEdit = mode === 'edit';
  const reconstitutedAt = isEdit ? initialVial.reconstitutedAt : currentTime.today;

  async function saveVial({ fields, rule, correctsStartDate }: VialFormResult): Promise<boolean> {
    const { vial } = entry;
    const patch = getVialPatch(initialVial, fields);
    const scheduleChange = { initialRule, rule, correctsStartDate };
    if (isEdit && !(await confirmSolutionChange(vial, { ...vial, ...patch }))) return false;
    if (!(await confirmScheduleChange(database, entry, scheduleChange, currentTime))) return false;
    const result = await database.write((transaction) =>
      isEdit
        ? updateVial(transaction, vial.id, patch, scheduleChange)
        : replaceVial(transaction, vial.id, { ...initialVial, ...patch }, scheduleChange),
    );
    if (result === 'archived') await showArchivedAlert();
    return result === 'saved';
  }

  function handleSaved(): void {
    router.dismissTo('/');
    showToast({ message: savedMessage });
  }

  return (
    <VialEditor
      title={title}
      saveLabel={saveLabel}
      initialValues={toVialFormValues({ ...initialVial, reconstitutedAt }, initialRule)}
      notice={
        !isEdit && (
          <Notice
            tone="brand"
            title="Check the amounts against the new vial"
            message="The old vial is archived with its doses. Your schedule and streak carry on."
          />
        )
      }
      previousDose={entry.lastLog}
      editedVial={isEdit ? entry : undefined}
      scheduleEditor={<SavedScheduleEditor timeline={entry.course} initialRule={initialRule} />}
      renderActions={(disableDiscardGuard) =>
        isEdit && (
          <>
            <ListGroup>
              <CorrectLevelRow summary={entry} />
            </ListGroup>
            <DeleteVialButton summary={entry} onDeleted={disableDiscardGuard} />
          </>
        )
      }
      onSave={saveVial}
      onSaved={handleSaved}
    />
  );
}
