import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Changes } from '../changes';

const CHANNEL = 'shop_changed';
const RECONNECT_MS = 500;

/**
 * Carries "this shop changed" between the servers of one database. It notifies
 * after the commit, because a NOTIFY inside a transaction makes the commits of
 * all shops queue for one lock. A message that is lost costs only time: the
 * phone's next long poll finds the change.
 */
export class PostgresRelay {
  private readonly sender = randomUUID();
  private readonly unsent = new Set<string>();
  private client: pg.Client | null = null;
  private sending = false;
  private closed = false;
  private retry?: NodeJS.Timeout;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly changes: Changes,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(this.config);
    client.on('error', () => this.lose(client));
    client.on('notification', ({ payload = '' }) => {
      const [sender, shopId] = payload.split(' ');
      if (shopId && sender !== this.sender) this.changes.wake(shopId);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (this.closed) return client.end();
    this.client = client;
    // Anything may have changed while nobody was listening.
    this.changes.wakeAll();
    void this.flush();
  }

  send(shopId: string): void {
    this.unsent.add(shopId);
    void this.flush();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private async flush(): Promise<void> {
    const { client } = this;
    if (!client || this.sending || this.unsent.size === 0) return;
    const shopIds = [...this.unsent];
    this.unsent.clear();
    this.sending = true;
    try {
      await client.query(
        `select pg_notify($1, $2 || ' ' || id) from unnest($3::text[]) as id`,
        [CHANNEL, this.sender, shopIds],
      );
    } catch {
      for (const shopId of shopIds) this.unsent.add(shopId);
      this.lose(client);
    }
    this.sending = false;
    void this.flush();
  }

  private lose(client: pg.Client): void {
    if (this.client !== client) return;
    this.client = null;
    void client.end();
    this.reconnect();
  }

  private reconnect(): void {
    if (this.closed) return;
    this.retry = setTimeout(
      () => this.connect().catch(() => this.reconnect()),
      RECONNECT_MS,
    );
  }
}
