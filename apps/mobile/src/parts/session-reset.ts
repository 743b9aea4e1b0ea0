const resetFunctions = new Set<() => void>();

/** Registers the reset of an in-memory store that holds user input. */
export function onSessionReset(resetStore: () => void): void {
  resetFunctions.add(resetStore);
}

export function resetSession(): void {
  for (const resetStore of resetFunctions) resetStore();
}
