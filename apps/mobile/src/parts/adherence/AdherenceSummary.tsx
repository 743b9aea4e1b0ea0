import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { omitLockedCourses, useGradedCourses } from '../../data/courses/use-graded-courses';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { describeScore } from './adherence-text';
import { AdherenceFigures } from './AdherenceFigures';
import { useAdherence } from './use-adherence';

/** The stack's streak and percentages. After a failed read it shows none, and Adherence offers the retry. */
export function AdherenceSummary(): ReactElement {
  const { data: courses, isError } = useGradedCourses();
  const adherence = useAdherence(omitLockedCourses(courses ?? []));
  const score = courses && !isError ? adherence.score : undefined;
  return (
    <Card isFlush>
      <Pressable
        role="button"
        aria-label={score ? `Adherence. ${describeScore(score)}` : 'Adherence'}
        onPress={() => router.navigate('/adherence')}
        className="flex-row items-center py-3.5 pl-1 pr-2 active:opacity-60"
      >
        <AdherenceFigures score={score} />
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
    </Card>
  );
}
