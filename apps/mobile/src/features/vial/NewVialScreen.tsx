import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { getVialDraft } from '../../parts/draw/vial-draft-store';
import { NewVialEditor } from '../../parts/vial-form/NewVialEditor';

export function NewVialScreen(): ReactElement {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return (
    <NewVialEditor
      draft={source === 'calculator' ? getVialDraft() : null}
      onSaved={() => router.dismissTo('/')}
    />
  );
}
