/** Who is signed in on this device, and which membership's engine runs. */
import type { Page, Tokens } from '@barbershop/rules/protocol';
import type { Member } from '@barbershop/rules/records';
import type { NewPayment } from '@barbershop/rules/schemas/payments';
import type {
  InviteRedemption,
  NewShop,
} from '@barbershop/rules/schemas/shops';
import { dropCaches } from './cache';
import { Engine, type SyncState } from './engine';
import { Unreachable } from './errors';
import {
  CACHES,
  FORMAT,
  FORMAT_KEY,
  SESSION_KEY,
  cachePrefix,
  membershipKey,
  outboxPrefix,
  readKey,
  removeKeys,
  removeUnder,
} from './keys';
import type { HttpRequest, Ports } from './ports';
import { Session, call, refusedWith, type SignIn } from './session';
import type { Notice } from './settle';

export type Phase =
  | 'starting'
  /** The storage could not be read, or a newer release wrote it. It is left as it is. */
  | 'unreadable'
  | 'signedOut'
  /** Signed in, and waiting for the server to name the shop or to send it. */
  | 'findingShop'
  | 'noShop'
  | 'open'
  /** The membership is over, and `unsentPayments` should be shown before they go. */
  | 'ended';

export interface DeviceState extends SyncState {
  phase: Phase;
  email: string | null;
  unsentPayments: NewPayment[];
}

export interface DeviceListener {
  changed(state: DeviceState): void;
  noticed(notice: Notice): void;
}

const NOTHING = {
  book: null,
  online: true,
  unsynced: new Set<string>(),
  notSaved: [],
  unsentPayments: [],
};
export const STARTING: DeviceState = {
  ...NOTHING,
  phase: 'starting',
  email: null,
};

const RETRY_MS = 3000;

export class Device {
  state = STARTING;
  engine: Engine | null = null;
  private session: Session | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly listener: DeviceListener,
  ) {}

  async start(): Promise<void> {
    const { storage } = this.ports;
    try {
      const format = await readKey(storage, FORMAT_KEY);
      if (Number(format) > FORMAT) return this.show({ phase: 'unreadable' });
      const stored = await readKey(storage, SESSION_KEY);
      if (stored)
        await this.enter(this.openSession(JSON.parse(stored) as SignIn));
      else this.show({ phase: 'signedOut' });
    } catch {
      this.show({ phase: 'unreadable' });
    }
  }

  /** Lets go of storage and the network, and changes nothing that is stored. */
  async stop(): Promise<void> {
    this.session?.close();
    this.session = null;
    await this.stopEngine();
  }

  /** The server's time once it is known. */
  now(): number {
    return this.engine?.now() ?? this.ports.clock.now();
  }

  /** For what only the server can answer. Signed out, it goes without a token. */
  request<Body>(request: HttpRequest): Promise<Body> {
    return (
      this.session?.request<Body>(request) ??
      call(this.ports.transport, request)
    );
  }

  async signIn(
    how: 'login' | 'signup',
    body: { email: string; password: string },
  ): Promise<void> {
    const { storage, transport } = this.ports;
    const tokens = await call<Tokens>(transport, {
      method: 'POST',
      path: `/auth/${how}`,
      body,
    });
    // Other users' outboxes wait for them; their caches can be fetched again.
    const own = cachePrefix(
      (await readKey(storage, membershipKey(tokens.userId))) ?? '',
    );
    await dropCaches(storage, CACHES, own);
    await storage.setItem(FORMAT_KEY, String(FORMAT));
    const session = this.openSession({ ...tokens, email: body.email.trim() });
    await session.store();
    await this.enter(session);
  }

  /** Pending changes stay on the device until this user signs in again. */
  async signOut(): Promise<void> {
    const body = { refreshToken: this.session?.signIn.refreshToken };
    await this.leave();
    await dropCaches(this.ports.storage, CACHES);
    // Offline, the token is gone from the device and expires by itself.
    void call(this.ports.transport, {
      method: 'POST',
      path: '/auth/logout',
      body,
    }).catch(() => undefined);
  }

  createShop(body: NewShop): Promise<void> {
    return this.becomeMember({ method: 'POST', path: '/shops', body });
  }

  joinShop(body: InviteRedemption): Promise<void> {
    return this.becomeMember({ method: 'POST', path: '/invites/redeem', body });
  }

  async deleteMyData(body: {
    shopName?: string;
    accountToo?: boolean;
  }): Promise<void> {
    const { session } = this;
    await this.request({ method: 'POST', path: '/account/delete', body });
    await this.signOut();
    if (session) await this.wipe(session);
  }

  /** Leaves the phase `ended`, once the unsent payments have been seen. */
  async forgetMembership(): Promise<void> {
    const { session } = this;
    if (!session) return;
    await this.stopEngine();
    this.show({ ...NOTHING, phase: 'findingShop' });
    await this.wipe(session);
    await this.findShop(session);
  }

  private show(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    this.listener.changed(this.state);
  }

  private openSession(signIn: SignIn): Session {
    this.session?.close();
    this.session = new Session(this.ports, signIn, () => void this.leave());
    return this.session;
  }

  private async enter(session: Session): Promise<void> {
    const { userId, email } = session.signIn;
    const memberId = await readKey(this.ports.storage, membershipKey(userId));
    this.show({ email });
    if (memberId) return this.startEngine(session, memberId);
    this.show({ phase: 'findingShop' });
    void this.findShop(session);
  }

  private async leave(): Promise<void> {
    await this.stop();
    await removeKeys(this.ports.storage, [SESSION_KEY]);
    this.show({ ...STARTING, phase: 'signedOut' });
  }

  private async becomeMember(request: HttpRequest): Promise<void> {
    const { session } = this;
    if (!session) return;
    try {
      await session.request(request);
    } catch (error) {
      // An earlier try may have worked though its reply was lost.
      if (!refusedWith(error, 409)) throw error;
    }
    await this.findShop(session);
  }

  private async findShop(session: Session): Promise<void> {
    if (session !== this.session) return;
    try {
      const { userId } = session.signIn;
      const members = await session.request<Page<Member>>({
        method: 'GET',
        path: '/members',
      });
      const me = members.items.find(
        (member) => member.active && member.userId === userId,
      );
      if (!me) throw new Unreachable();
      if (session !== this.session || this.engine) return;
      await this.ports.storage.setItem(membershipKey(userId), me.id);
      await this.startEngine(session, me.id);
    } catch (error) {
      if (session !== this.session || this.engine) return;
      if (refusedWith(error, 403))
        return this.show({ phase: 'noShop', online: true });
      this.show({ phase: 'findingShop', online: false });
      this.ports.clock.after(RETRY_MS, () => void this.findShop(session));
    }
  }

  private startEngine(session: Session, memberId: string): Promise<void> {
    const engine: Engine = new Engine(this.ports, session, memberId, {
      changed: (state) =>
        this.show({ ...state, phase: state.book ? 'open' : 'findingShop' }),
      noticed: (notice) => this.listener.noticed(notice),
      ended: () => void this.membershipEnded(engine),
    });
    this.engine = engine;
    return engine.start();
  }

  private async stopEngine(): Promise<void> {
    const { engine } = this;
    this.engine = null;
    await engine?.stop();
  }

  private async membershipEnded(engine: Engine): Promise<void> {
    await this.stopEngine();
    const unsentPayments = engine.outbox.pending.flatMap(({ change, at }) =>
      change.table === 'payments' && 'create' in change
        ? [{ paidAt: at, ...change.create }]
        : [],
    );
    if (unsentPayments.length) this.show({ phase: 'ended', unsentPayments });
    else await this.forgetMembership();
  }

  private async wipe(session: Session): Promise<void> {
    const { storage } = this.ports;
    const key = membershipKey(session.signIn.userId);
    const memberId = await readKey(storage, key);
    if (!memberId) return;
    await dropCaches(storage, cachePrefix(memberId));
    await removeUnder(storage, outboxPrefix(memberId));
    await removeKeys(storage, [key]);
  }
}
