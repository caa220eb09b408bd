/** The real server in a child process, with a shop to book in. */
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import axios from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const OWNER = { email: 'olga@example.com', password: 'correct horse' };

export async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'barbershop-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli.ts'],
    {
      cwd: join(__dirname, '../../..'),
      env: { PORT: '0', DATA_DIR: folder, LOG_LEVEL: 'error' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(new URL(address).origin);
    });
    exit.then(() => reject(new Error('The server did not start')));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
      rmSync(folder, { recursive: true });
    },
  };
}

/** A zone where it is now past seven and before eight in the morning. */
function earlyMorningZone() {
  const behind = ((new Date().getUTCHours() - 7 + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** Test Cuts, open today whatever the date, with one service and one client. */
export async function createShop(url) {
  const { data } = await axios.post(`${url}/auth/signup`, OWNER);
  const api = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${data.accessToken}` },
  });
  await api.post('/shops', {
    name: 'Test Cuts',
    displayName: 'Olga',
    timeZone: earlyMorningZone(),
    currency: 'USD',
    country: 'US',
    hourCycle: 'h23',
    openingHours: { ...DEFAULT_HOURS, 0: DEFAULT_HOURS[1] },
  });
  await api.post('/services', { name: 'Fade', price: '15', durationMin: 30 });
  await api.post('/clients', { name: 'Ben Carter', phone: '+12125550143' });
  return api;
}
