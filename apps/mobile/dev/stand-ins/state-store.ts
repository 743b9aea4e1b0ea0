/** The part of a zustand store that a stand-in needs. The dev entry persists it and tests do not. */
export interface StateStore<State> {
  getState: () => State;
  setState: (patch: Partial<State>) => void;
}
