export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429;

/** A "no" in words for the user, with the status and code that the API gives. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    /** The form field at fault, if there is one. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(400, 'invalid', message, field);

export const forbidden = (message: string): Refusal =>
  new Refusal(403, 'forbidden', message);

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `${what} not found`);

export const againstRule = (
  code: string,
  message: string,
  field?: string,
): Refusal => new Refusal(422, code, message, field);

/** The refusal that `attempt` throws, or null if it goes through. */
export function refusalOf(attempt: () => unknown): Refusal | null {
  try {
    attempt();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
