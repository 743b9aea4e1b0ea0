/** Runs the body of an entry point. A failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(String(error));
    process.exit(1);
  });
}
