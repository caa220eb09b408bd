import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { Device } from '../../src/device';
import { memoryStorage } from './storage';

export const until = (condition) =>
  vi.waitUntil(condition, { timeout: 60_000, interval: 5 });

/** A `Device` that talks to a test server over HTTP. `phone.intercept` stands in the way. */
export async function openPhone(server, { disk, quota, offline = false } = {}) {
  const storage = memoryStorage(disk, quota);
  async function send({ method, path, body, token, signal }) {
    const response = await fetch(server.url + path, {
      method,
      signal,
      body: JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        authorization: `Bearer ${token}`,
      },
    });
    return {
      status: response.status,
      body: JSON.parse((await response.text()) || 'null'),
    };
  }
  const phone = {
    storage,
    offline,
    notices: [],
    /** Keeps a slow machine from ending the wait for a verdict. */
    holdTimers: false,
    intercept: (request, pass) => pass(request),
    get state() {
      return device.state;
    },
    get book() {
      return device.state.book;
    },
    async signIn({ email, password }) {
      await device.signIn('login', { email, password });
      await until(() => device.state.phase !== 'findingShop');
      return phone;
    },
    async goOffline() {
      phone.offline = true;
      device.engine.pacer.wake();
      await until(() => !device.state.online);
    },
    async reconnect() {
      phone.offline = false;
      device.engine.pacer.wake();
      await until(() => device.state.online && !device.state.unsynced.size);
    },
    save: (...changes) => device.engine.save(changes),
  };
  const device = (phone.device = new Device(
    {
      storage,
      newId: randomUUID,
      transport: async (request) => {
        if (phone.offline) throw new Error('Offline');
        return phone.intercept(request, send);
      },
      clock: {
        now: Date.now,
        after(ms, run) {
          const timer = setTimeout(run, phone.holdTimers ? 600_000 : ms);
          return () => clearTimeout(timer);
        },
      },
    },
    { changed() {}, noticed: (notice) => phone.notices.push(notice) },
  ));
  onTestFinished(() => device.stop());
  await device.start();
  return phone;
}
