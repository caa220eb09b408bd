import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Host } from '../src/testing/host';
import { createTestCuts } from '../src/testing/test-cuts';
import { freePort } from './support/postgres';
import { installed, makeCertificate } from './support/programs';
import { scratchFolder, testServer } from './support/server';

/** Node's own `fetch` cannot be given a certificate to trust. */
function trustOnly(ca: Buffer) {
  vi.stubGlobal(
    'fetch',
    async (url: string, { body, ...init }: RequestInit) => {
      const options = { ...(init as object), ca, agent: false };
      const [reply] = await once(request(url, options).end(body), 'response');
      const { statusCode: status, headers } = reply;
      return new Response((await text(reply)) || null, { status, headers });
    },
  );
  onTestFinished(() => void vi.unstubAllGlobals());
}

async function expectBookingOver(host: Host) {
  const { book, marco, clients, olga } = await createTestCuts(host);
  const { id } = await book({
    barber: marco,
    client: clients.ben,
    at: '2027-02-09 10:00',
  });
  const { status, headers } = await olga.send('GET', `/appointments/${id}`);
  expect(status).toBe(200);
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
}

it.runIf(installed('openssl'))(
  'books over HTTPS, and speaks nothing else',
  async () => {
    const { files, ca } = makeCertificate();
    const server = await testServer(undefined, { settings: files });
    expect(server.url).toMatch(/^https:/);
    await expect(
      fetch(`${server.url.replace('https', 'http')}/health`),
    ).rejects.toThrow();
    trustOnly(ca);
    await expectBookingOver(server);
  },
);

it.each(['0.0.0.0', '::', '192.0.2.7', 'book.example.com'])(
  'refuses to serve plain HTTP on %s',
  async (HOST) => {
    await expect(testServer(undefined, { settings: { HOST } })).rejects.toThrow(
      /plain HTTP.*TLS_CERT.*TRUST_PROXY/,
    );
  },
);

it('refuses what reached it or its proxy unencrypted', async () => {
  const settings = { TRUST_PROXY: '192.0.2.1' };
  const { app } = await testServer(undefined, { settings });
  const status = async (
    remoteAddress: string,
    proto: string,
    url = '/shops',
  ) => {
    const headers = {
      'x-forwarded-for': '198.51.100.9',
      'x-forwarded-proto': proto,
    };
    return (await app.inject({ url, remoteAddress, headers })).statusCode;
  };
  expect(await status('192.0.2.1', 'https')).toBe(401);
  expect(await status('192.0.2.1', 'http')).toBe(403);
  expect(await status('192.0.2.1', 'http', '/delete-account')).toBe(403);
  expect(await status('192.0.2.66', 'https')).toBe(403);
  expect(await status('192.0.2.66', 'http', '/health')).toBe(200);
});

it.runIf(installed('caddy', 'openssl'))(
  'books through the Caddy recipe',
  async () => {
    const server = await testServer(undefined, {
      settings: { TRUST_PROXY: '127.0.0.1' },
    });
    const { files, ca } = makeCertificate();
    const home = scratchFolder();
    const site = `https://localhost:${await freePort()}`;
    // The recipe as it ships, but on loopback and with the test's certificate.
    const recipe = readFileSync(
      join(import.meta.dirname, '../../deploy/Caddyfile'),
      'utf8',
    )
      .replace('127.0.0.1:3000', new URL(server.url).host)
      .replace(
        'book.example.com {',
        `{\nadmin off\nauto_https off\nocsp_stapling off\n}\n${site} {\nbind 127.0.0.1\ntls ${files.TLS_CERT} ${files.TLS_KEY}`,
      );
    writeFileSync(join(home, 'Caddyfile'), recipe);
    const caddy = spawn('caddy', ['run'], {
      cwd: home,
      env: { PATH: process.env.PATH, HOME: home },
      stdio: 'ignore',
    });
    const exit = once(caddy, 'exit');
    onTestFinished(async () => {
      caddy.kill();
      await exit;
    });

    trustOnly(ca);
    const proxied = new Host(site);
    await vi.waitFor(() => proxied.get('/health'), { timeout: 30_000 });
    await expectBookingOver(proxied);
  },
);
