/** A reason not to start that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {
  static fromCause(summary: string, cause: unknown): StartupError {
    // A host name with several addresses fails with an AggregateError, which has only a code.
    const { message, code } = cause as NodeJS.ErrnoException;
    return new StartupError(`${summary}: ${message || code}`, { cause });
  }
}
