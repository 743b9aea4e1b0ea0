import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useDoseLog } from '../../data/dose-logs/hooks';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { DoseForm } from './DoseForm';

const TITLE = 'Edit dose';

export function EditDoseScreen(): ReactElement {
  const { doseLogId } = useLocalSearchParams<{ doseLogId: string }>();
  const logQuery = useDoseLog(doseLogId);
  const log = logQuery.data;
  if (log) {
    const { courseId, vialId, takenAt, siteId } = log;
    const initialFields = { courseId, vialId, takenAt, siteId, note: log.note ?? '' };
    return <DoseForm key={log.id} title={TITLE} initialFields={initialFields} editedLog={log} />;
  }
  return (
    <Screen title={TITLE} navigation="close">
      <QueryState query={logQuery}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="This dose is not in your history"
            message="It was deleted, or the link is wrong."
          >
            <Button label="Go back" variant="secondary" onPress={goBack} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
