import type { DoseUnit, SyringeMl } from '@drawline/core/records';
import { createStore } from 'zustand';
import { onSessionReset } from '../session-reset';
import type { BlendRow } from './blend-schema';

/** What "Save as vial" passes to the Vial editor. Amounts are unvalidated field text. */
export interface VialDraft {
  /** The dosed compound of a blend. Empty when the user has not named it. */
  compoundName: string;
  vialMg: string;
  waterMl: string;
  dose: string;
  doseUnit: DoseUnit;
  syringeMl: SyringeMl;
  blend: BlendRow[];
}

const draftStore = createStore<{ draft: VialDraft | null }>(() => ({ draft: null }));
onSessionReset(() => draftStore.setState({ draft: null }));

export function getVialDraft(): VialDraft | null {
  return draftStore.getState().draft;
}

export function setVialDraft(draft: VialDraft): void {
  draftStore.setState({ draft });
}
