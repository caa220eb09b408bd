/** A fault that the operator can mend, said in one line and without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** What went wrong, on one line. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return (message || code || String(error)).trim().replace(/\s*\n\s*/g, ' ');
}
