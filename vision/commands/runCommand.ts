/** Runs an entry point. On failure it prints the error's message and exits, which also stops any worker thread. */
export function runCommand(executeCommand: () => Promise<void>): void {
  executeCommand().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
