import type { ReactElement } from 'react';
import { getBackendUrl, useDevState } from '../dev-state';
import { ASSISTANT_MODES } from '../stand-ins/assistant';
import { ChoiceField } from './ChoiceField';

/** Renders nothing when the backend answers in place of the stand-in. */
export function AssistantControls(): ReactElement | null {
  const assistantMode = useDevState((state) => state.assistantMode);
  if (getBackendUrl() !== null) return null;
  return (
    <ChoiceField
      label="Assistant response"
      options={ASSISTANT_MODES}
      value={assistantMode}
      onChange={(mode) => useDevState.setState({ assistantMode: mode })}
    />
  );
}
