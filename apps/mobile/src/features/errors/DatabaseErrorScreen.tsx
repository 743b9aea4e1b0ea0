import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import type { DatabaseFailureCause } from '../../data/use-database-startup';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/ScreenStates';

interface DatabaseErrorScreenProps {
  cause: DatabaseFailureCause;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ cause, onRetry }: DatabaseErrorScreenProps): ReactElement {
  return (
    <Screen title="Drawline" navigation="none">
      {cause === 'newer-format' ? (
        <EmptyState
          icon={DatabaseIcon}
          title="Update Drawline to continue"
          message="Your records were saved by a newer version of Drawline. They have not been changed."
        />
      ) : (
        <EmptyState
          icon={DatabaseIcon}
          title="Your records could not be opened"
          message="They have not been changed. Check that there is free storage and that Drawline is not open in another window, then restart it."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
