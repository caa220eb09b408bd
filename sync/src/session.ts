/** One user's sign-in: their tokens, and requests made in their name. */
import type { Tokens } from '@barbershop/rules/protocol';
import { Refusal, type RefusalStatus } from '@barbershop/rules/refusal';
import { Unreachable } from './errors';
import { SESSION_KEY } from './keys';
import type { HttpRequest, Ports, Transport } from './ports';

export interface SignIn extends Tokens {
  email: string;
}

/** The reply's body. A 4xx throws its `Refusal`, and all else `Unreachable`. */
export async function call<Body>(
  transport: Transport,
  request: HttpRequest,
): Promise<Body> {
  const reply = await transport(request).catch(() => null);
  if (!reply || reply.status >= 500) throw new Unreachable();
  const { status, body } = reply;
  // A Wi-Fi login page or a proxy answers too, but not in the API's JSON.
  const fromApi = typeof body === 'object' && body !== null;
  if (status < 300 && (fromApi || !body)) return body as Body;
  if (fromApi && 'code' in body && 'message' in body) {
    throw new Refusal(
      status as RefusalStatus,
      String(body.code),
      String(body.message),
    );
  }
  throw status === 413
    ? new Refusal(413, 'too_large', 'That is too large')
    : new Unreachable();
}

export const refusedWith = (error: unknown, status: RefusalStatus): boolean =>
  error instanceof Refusal && error.status === status;

export class Session {
  private refreshing: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly ports: Ports,
    public signIn: SignIn,
    private readonly onExpired: () => void,
  ) {}

  store(): Promise<void> {
    return this.ports.storage.setItem(SESSION_KEY, JSON.stringify(this.signIn));
  }

  close(): void {
    this.closed = true;
  }

  /** A 401 gets one refresh; a second one ends the sign-in. */
  async request<Body>(request: HttpRequest): Promise<Body> {
    const send = (): Promise<Body> =>
      call(this.ports.transport, {
        ...request,
        token: this.signIn.accessToken,
      });
    const { accessToken } = this.signIn;
    try {
      return await send().catch(async (error: unknown) => {
        if (!refusedWith(error, 401) || this.closed) throw error;
        if (this.signIn.accessToken === accessToken) await this.refresh();
        return send();
      });
    } catch (error) {
      if (refusedWith(error, 401) && !this.closed) this.onExpired();
      throw error;
    }
  }

  private refresh(): Promise<void> {
    this.refreshing ??= this.renewTokens().finally(() => {
      this.refreshing = null;
    });
    return this.refreshing;
  }

  private async renewTokens(): Promise<void> {
    const tokens = await call<Tokens>(this.ports.transport, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken: this.signIn.refreshToken },
    });
    if (this.closed) return;
    this.signIn = { ...this.signIn, ...tokens };
    // Unstored tokens still serve until the app closes.
    await this.store().catch(() => undefined);
  }
}
