import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useDatabase } from '../../data/database/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { archiveVial } from '../../data/vials/vial-commands';
import { DrawCard } from '../../parts/draw/DrawCard';
import { Button } from '../../ui/Button';
import { openPaywall } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { Section } from '../../ui/Section';
import { useAsyncAction } from '../../ui/use-async-action';
import { CorrectLevelSheet } from './CorrectLevelSheet';
import { OverviewCard } from './OverviewCard';
import { ScheduleSection } from './ScheduleSection';
import { VialRoute } from './VialRoute';

const TITLE = 'Vial';

export function VialScreen(): ReactElement {
  return <VialRoute title={TITLE}>{(entry) => <VialDetails entry={entry} />}</VialRoute>;
}

function VialDetails({ entry }: { entry: StackEntry }): ReactElement {
  const { vial, name, isLocked } = entry;
  const database = useDatabase();
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);

  const deleteVial = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'The vial is archived, and its schedule and reminders end for good. Its logged doses stay in your history. To carry on with a new vial, use Replace vial instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => archiveVial(transaction, vial.id));
    router.dismissTo('/');
    showToast({ message: 'Vial deleted. Its doses stay in your history.' });
  });

  function openLogDose(): void {
    router.navigate({ pathname: '/dose/new', params: { courseId: vial.courseId } });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        isLocked ? (
          <Button label="Unlock with Premium" onPress={() => openPaywall('vials')} />
        ) : (
          <Button label="Log a dose" onPress={openLogDose} />
        )
      }
    >
      {isLocked && (
        <Notice
          icon={Lock}
          title="This vial is locked"
          message="The free plan tracks one active vial, so this one has no reminders. Its records are kept."
        />
      )}
      <OverviewCard entry={entry} />
      <ListGroup>
        <ListRow
          icon={Pencil}
          title="Edit vial and schedule"
          onPress={() => router.navigate(`/vial/${vial.id}/edit`)}
        />
        <ListRow icon={Droplet} title="Correct level" onPress={() => setIsLevelSheetOpen(true)} />
        <ListRow
          icon={Repeat}
          title="Replace vial"
          onPress={() => router.navigate(`/vial/${vial.id}/replace`)}
        />
        <ListRow
          icon={Calculator}
          title="Open in calculator"
          onPress={() => router.navigate(`/vial/${vial.id}/calculator`)}
        />
      </ListGroup>
      <ScheduleSection entry={entry} />
      <Section title="Your dose">
        <DrawCard
          dose={vial}
          syringeMl={vial.syringeMl}
          blend={vial.blend}
          remainingMl={entry.remainingMl}
          previousDose={entry.lastLog}
        />
      </Section>
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete vial"
        onPress={deleteVial.run}
        className="mt-2"
      />
      {isLevelSheetOpen && (
        <CorrectLevelSheet summary={entry} onClose={() => setIsLevelSheetOpen(false)} />
      )}
    </Screen>
  );
}
