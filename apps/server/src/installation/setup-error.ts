/** Something whoever runs the command can put right. It is printed as one message, without a stack. */
export class SetupError extends Error {
  static because(what: string, cause: unknown): SetupError {
    const reason = cause instanceof Error ? cause.message || errorCode(cause) : String(cause);
    return new SetupError(`${what}: ${reason}`, { cause });
  }
}

/** The code of a system or database error, such as `ENOENT`. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
