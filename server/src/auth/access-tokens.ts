import { randomBytes } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';

const LIFETIME_SECONDS = 15 * 60;
/** How long a sign-in that another server ended can still be used here. */
const RECHECK_MS = 2000;

export interface SignIn {
  userId: string;
  signInId: string;
}

interface Verified {
  userId: string;
  expiresAt: number;
}

/** Made by whichever server starts first, and shared through the database. */
async function loadSigningKey(db: Db): Promise<Uint8Array> {
  await db
    .insertInto('settings')
    .values({ key: 'signing_key', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', 'signing_key')
    .executeTakeFirstOrThrow();
  return Buffer.from(value, 'hex');
}

/** Short-lived signed tokens, each good only while its sign-in lasts. */
export class AccessTokens {
  /** Checking a token costs more than answering most requests. */
  private readonly verified = new LRUCache<string, Verified>({
    max: 20_000,
    ttl: RECHECK_MS,
  });

  private constructor(
    private readonly db: Db,
    private readonly key: Uint8Array,
    private readonly now: () => number,
  ) {}

  static async open(db: Db, now: () => number): Promise<AccessTokens> {
    return new AccessTokens(db, await loadSigningKey(db), now);
  }

  issue({ userId, signInId }: SignIn): Promise<string> {
    const issuedAt = Math.floor(this.now() / 1000);
    return new SignJWT({ sid: signInId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + LIFETIME_SECONDS)
      .sign(this.key);
  }

  /** Undefined for a token that is forged, expired or signed out. */
  async userOf(token: string): Promise<string | undefined> {
    const found = this.verified.get(token) ?? (await this.verify(token));
    return found && this.now() < found.expiresAt ? found.userId : undefined;
  }

  /** Makes the user's next request look at the database again. */
  recheck(userId: string): void {
    for (const [token, found] of [...this.verified.entries()]) {
      if (found.userId === userId) this.verified.delete(token);
    }
  }

  private async verify(token: string): Promise<Verified | undefined> {
    const claims = await this.claimsOf(token);
    if (!claims) return undefined;
    const signIn = await this.db
      .selectFrom('refresh_tokens')
      .select('user_id')
      .where('sign_in_id', '=', claims.sid)
      .limit(1)
      .executeTakeFirst();
    if (!signIn) return undefined;
    const found = { userId: signIn.user_id, expiresAt: claims.exp * 1000 };
    this.verified.set(token, found);
    return found;
  }

  private async claimsOf(token: string) {
    try {
      const { payload } = await jwtVerify<{ sid: string; exp: number }>(
        token,
        this.key,
        { algorithms: ['HS256'], currentDate: new Date(this.now()) },
      );
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
