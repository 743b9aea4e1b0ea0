import type { ReactElement } from 'react';
import { create } from 'zustand';
import { setVialDraft, type VialDraft } from '../../parts/draw/vial-draft-store';
import { onSessionReset } from '../../parts/session-reset';
import { useOpenNewVial } from '../../parts/vial/use-open-new-vial';
import { Screen } from '../../ui/layout/Screen';
import { Calculator } from './Calculator';
import { EMPTY_INPUTS } from './calculator-inputs';

const useInputsStore = create(() => EMPTY_INPUTS);
onSessionReset(() => useInputsStore.setState(EMPTY_INPUTS));

export function CalculatorScreen(): ReactElement {
  return (
    <Screen title="Calculator" navigation="tab" isScrollable={false}>
      <NewVialCalculator />
    </Screen>
  );
}

function NewVialCalculator(): ReactElement {
  const inputs = useInputsStore();
  const openNewVial = useOpenNewVial();

  function openVialEditor(draft: VialDraft): void {
    setVialDraft(draft);
    openNewVial('calculator');
  }

  return (
    <Calculator inputs={inputs} onChange={useInputsStore.setState} onSaveAsVial={openVialEditor} />
  );
}
