/** Prints the message without a stack trace, which would tell an operator nothing. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
