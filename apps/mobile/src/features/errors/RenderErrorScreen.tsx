import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/layout/Screen';
import { ErrorState } from '../../ui/ScreenStates';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Drawline" navigation="none">
      <ErrorState onRetry={() => void retry()} />
    </Screen>
  );
}
