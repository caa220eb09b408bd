import { hash, verify } from '@node-rs/argon2';

/** OWASP's recommended cost. The library's algorithm is Argon2id. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter. */
const canonical = (password: string) => password.normalize('NFKC');

export const hashSecret = (password: string): Promise<string> =>
  hash(canonical(password), COST);

/** Takes as long with nothing stored, so the time reveals no account. */
export async function matchesSecret(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, canonical(password));
  await hashSecret(password);
  return false;
}
