import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import { startSignIn, tokensOf } from '@barbershop/server/auth/sign-ins';
import { TestServer } from '@barbershop/server/testing/test-server';

/** The real server on a SQLite file, asked without a socket so that order is ours. */
export class SimulatedServer {
  folder = mkdtempSync(join(tmpdir(), 'barbershop-simulation-'));
  time = { now: Date.now() };

  async start() {
    this.real = await TestServer.start({
      location: { file: join(this.folder, 'shop.db') },
      clock: { now: () => this.time.now },
    });
    return this;
  }

  restart() {
    return this.real.restart();
  }

  async close() {
    await this.real.close();
    rmSync(this.folder, { recursive: true });
  }

  async send({ method, path, body, token }) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await this.real.app.inject({
      method,
      url: path,
      body,
      headers,
    });
    assert.ok(
      reply.statusCode < 500 && reply.statusCode !== 400,
      `${path} answered ${reply.body}`,
    );
    return { status: reply.statusCode, body: reply.body && reply.json() };
  }

  /** Without a password, whose hashing would be most of a run. */
  async signIn({ userId }) {
    const { context } = this.real;
    const grant = await context.store.write((db) =>
      startSignIn(db, this.time.now, userId),
    );
    return tokensOf(context, grant);
  }

  async ask(member, method, path, body) {
    if (member.askedAt !== this.time.now) {
      Object.assign(member, {
        askedAt: this.time.now,
        token: (await this.signIn(member)).accessToken,
      });
    }
    const reply = await this.send({ method, path, body, token: member.token });
    assert.ok(
      reply.status < 300,
      `${path} answered ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  }

  /** A new shop; its members, the owner first. */
  async openShop(dice, time) {
    this.time = time;
    const [owner, ...barbers] = ['Olga', 'Marco', 'Dee'].map((displayName) => ({
      userId: dice.id(),
      displayName,
    }));
    const users = [owner, ...barbers].map(({ userId: id }) => ({
      id,
      email: `${id}@example.com`,
      password_hash: '',
      created_at: time.now,
    }));
    await this.real.context.store.write((db) =>
      db.insertInto('users').values(users).execute(),
    );
    const post = (path, body) => this.ask(owner, 'POST', path, body);
    await post('/shops', {
      name: 'Test Cuts',
      timeZone: 'America/New_York',
      currency: 'USD',
      openingHours: DEFAULT_HOURS,
      displayName: 'Olga',
    });
    Object.assign(owner, (await this.ask(owner, 'GET', '/members')).items[0]);
    for (const barber of barbers) {
      const { code } = await post('/invites', {});
      Object.assign(
        barber,
        await this.ask(barber, 'POST', '/invites/redeem', {
          code,
          displayName: barber.displayName,
        }),
      );
    }
    for (const durationMin of [30, 45]) {
      await post('/services', {
        id: dice.id(),
        name: 'Cut',
        price: '15',
        durationMin,
      });
      await post('/clients', { id: dice.id(), name: 'Regular' });
    }
    return [owner, ...barbers];
  }
}
