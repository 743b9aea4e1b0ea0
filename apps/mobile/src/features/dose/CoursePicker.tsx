import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { StackEntry } from '../../data/vials/stack';
import { useOpenNewVial } from '../../parts/vial/use-open-new-vial';
import { Button } from '../../ui/Button';
import { openPaywall } from '../../ui/layout/navigation';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { EmptyState } from '../../ui/ScreenStates';
import { Section } from '../../ui/Section';
import { describeVial } from './VialField';

interface CoursePickerProps {
  entries: StackEntry[];
  /** The id of a locked or unknown course, or an empty string if the link named none. */
  requestedCourseId: string;
}

/** Sets the route's `courseId`. No vial is preselected, because a wrong one shows a wrong draw. */
export function CoursePicker({ entries, requestedCourseId }: CoursePickerProps): ReactElement {
  const openNewVial = useOpenNewVial();
  if (entries.length === 0) {
    return (
      <EmptyState icon={FlaskConical} title="No vial to log from" message="Add a vial first.">
        <Button label="Add a vial" onPress={openNewVial} />
      </EmptyState>
    );
  }
  const lockedEntry = entries.find(({ vial }) => vial.courseId === requestedCourseId);
  return (
    <>
      {lockedEntry && (
        <Notice icon={Lock} message={`${lockedEntry.name} is locked on the free plan.`}>
          <Button label="Unlock all vials" variant="text" onPress={() => openPaywall('vials')} />
        </Notice>
      )}
      {!lockedEntry && requestedCourseId !== '' && (
        <Notice message="The vial in this link is not on this phone." />
      )}
      <Section title="Which vial?">
        <ListGroup>
          {entries
            .filter(({ isLocked }) => !isLocked)
            .map(({ vial, name }) => (
              <ListRow
                key={vial.id}
                title={name}
                subtitle={describeVial(vial)}
                onPress={() => router.setParams({ courseId: vial.courseId })}
              />
            ))}
        </ListGroup>
      </Section>
    </>
  );
}
