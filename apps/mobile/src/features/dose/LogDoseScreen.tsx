import { MAX_RECORD_DATE, MIN_RECORD_DATE } from '@drawline/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { combineQueries } from '../../data/combine-queries';
import { useSiteUsage } from '../../data/sites/hooks';
import { useCourseVials, useStack } from '../../data/vials/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { CoursePicker } from './CoursePicker';
import { DoseForm } from './DoseForm';

const TITLE = 'Log dose';

const instantSchema = z.coerce
  .number()
  .int()
  .min(Date.parse(MIN_RECORD_DATE))
  .max(Date.parse(MAX_RECORD_DATE));

const parametersSchema = z.object({
  courseId: z.string().default(''),
  scheduledFor: instantSchema.optional(),
  takenAt: instantSchema.optional(),
});

export function LogDoseScreen(): ReactElement {
  const { data: parameters } = parametersSchema.safeParse(useLocalSearchParams());
  // A reminder can open this route while it shows another dose, so the key resets the form.
  if (parameters) return <NewDose key={JSON.stringify(parameters)} {...parameters} />;
  return (
    <Screen title={TITLE} navigation="close">
      <EmptyState
        icon={Unlink}
        title="This link is not valid"
        message="Nothing was logged. You can still choose a vial and log a dose."
      >
        <Button label="Choose a vial" onPress={() => router.replace('/dose/new')} />
      </EmptyState>
    </Screen>
  );
}

function NewDose({
  courseId,
  scheduledFor,
  takenAt,
}: z.infer<typeof parametersSchema>): ReactElement {
  const query = combineQueries({
    stack: useStack(),
    courseVials: useCourseVials(courseId),
    siteUsage: useSiteUsage(),
  });
  const { data } = query;
  const entry = data?.stack.entries.find(({ vial }) => vial.courseId === courseId);

  if (!data || data.courseVials.length === 0 || entry?.isLocked) {
    return (
      <Screen title={TITLE} navigation="close">
        <QueryState query={query}>
          {({ stack }) => <CoursePicker entries={stack.entries} requestedCourseId={courseId} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <DoseForm
      title={TITLE}
      linkedOccurrenceAt={scheduledFor}
      initialFields={{
        courseId,
        vialId: null,
        takenAt: takenAt ?? null,
        siteId: data.siteUsage.suggestedSiteId,
        note: '',
      }}
    />
  );
}
