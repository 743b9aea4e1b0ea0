/** Device-local booleans that are never synced or exported. */
export interface Flags {
  hasFlag: (name: string) => Promise<boolean>;
  setFlag: (name: string) => Promise<void>;
  clearFlags: () => Promise<void>;
}
