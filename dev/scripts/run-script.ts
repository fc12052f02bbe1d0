/** Runs a script's main function. A failure prints one line, without a stack trace, and exits 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
