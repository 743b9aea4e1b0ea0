import type { CalendarDate } from '@drawline/core/time';
import { compact } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { GradedCourse } from '../../data/courses/use-graded-courses';
import { useCurrentTime } from '../../data/current-time';
import { Card } from '../../ui/Card';
import { formatDate, formatTime } from '../../ui/format/dates';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { LIST_ROW_CLASS } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { type CourseDose, listCourseDoses } from './course-doses';
import { describeDelay, describeZone } from './dose-text';
import { DoseBadge } from './DoseBadge';
import { DoseSheet } from './DoseSheet';

function DoseRow({ dose, onPress }: { dose: CourseDose; onPress: () => void }): ReactElement {
  const { timeZone } = useCurrentTime();
  const details = compact([
    formatTime(dose.at, dose.timeZone),
    describeZone(dose, timeZone),
    describeDelay(dose),
  ]);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${LIST_ROW_CLASS} active:opacity-60`}
    >
      <View className="flex-1">
        <Text numberOfLines={2}>{dose.course.name}</Text>
        <Text variant="monoCaption" color="muted">
          {details.join('\n')}
        </Text>
      </View>
      <DoseBadge dose={dose} />
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}

interface DayDosesProps {
  courses: readonly GradedCourse[];
  date: CalendarDate;
}

export function DayDoses({ courses, date }: DayDosesProps): ReactElement {
  const doses = listCourseDoses(courses, date, date, useCurrentTime());
  const [openDoseKey, setOpenDoseKey] = useState<string | null>(null);
  const openDose = doses.find((dose) => dose.key === openDoseKey);
  return (
    <Section title={formatDate(date, 'full')}>
      {doses.length === 0 ? (
        <Card>
          <Text color="muted">Nothing scheduled on this day.</Text>
        </Card>
      ) : (
        <ListGroup>
          {doses.map((dose) => (
            <DoseRow key={dose.key} dose={dose} onPress={() => setOpenDoseKey(dose.key)} />
          ))}
        </ListGroup>
      )}
      {openDose && <DoseSheet dose={openDose} onClose={() => setOpenDoseKey(null)} />}
    </Section>
  );
}
