import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import type { StackEntry } from '../../data/vials/stack';
import { DrawCard } from '../../parts/draw/DrawCard';
import { Button } from '../../ui/Button';
import { openPaywall } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { CorrectLevelRow } from './CorrectLevelRow';
import { DeleteVialButton } from './DeleteVialButton';
import { OverviewCard } from './OverviewCard';
import { ScheduleSection } from './ScheduleSection';
import { VialRoute } from './VialRoute';

const TITLE = 'Vial';

export function VialScreen(): ReactElement {
  return <VialRoute title={TITLE}>{(entry) => <VialDetails entry={entry} />}</VialRoute>;
}

function VialDetails({ entry }: { entry: StackEntry }): ReactElement {
  const { vial, isLocked } = entry;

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
        <CorrectLevelRow summary={entry} />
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
      <DeleteVialButton summary={entry} />
    </Screen>
  );
}
