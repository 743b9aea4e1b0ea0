import {
  type AdherenceScore,
  mergeOutcomes,
  type Outcome,
  scoreAdherence,
} from '@drawline/core/adherence';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { GradedCourse } from '../../data/courses/use-graded-courses';
import { useCurrentTime } from '../../data/current-time';

interface Adherence {
  outcomes: readonly Outcome[];
  score: AdherenceScore;
}

function selectOutcomes(courses: readonly GradedCourse[]): (readonly Outcome[])[] {
  return courses.map((course) => course.outcomes);
}

/** Scores `courses` together. They are merged again only when one of them changes. */
export function useAdherence(courses: readonly GradedCourse[]): Adherence {
  const currentTime = useCurrentTime();
  const outcomesByCourse = useShallow(selectOutcomes)(courses);
  const outcomes = useMemo(() => mergeOutcomes(outcomesByCourse), [outcomesByCourse]);
  const score = useMemo(() => scoreAdherence(outcomes, currentTime), [outcomes, currentTime]);
  return { outcomes, score };
}
