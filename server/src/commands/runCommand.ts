/** Ends a failed command with its reason and exit code 1, without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // A refused connection to `localhost` is one error for each address, with no message of its
    // own.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exitCode = 1;
  }
}
