import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { scratchFolder, testServer, testShop } from './support/server';

describe('the web app', () => {
  const BUNDLE = `entry-${'0123456789abcdef'.repeat(2)}.js`;

  async function served() {
    const folder = scratchFolder();
    const webDir = join(folder, 'web');
    mkdirSync(webDir);
    writeFileSync(join(folder, 'private.txt'), 'not for the web');
    writeFileSync(join(webDir, 'index.html'), '<script>start()</script>shell');
    writeFileSync(join(webDir, 'sw.js'), 'worker');
    writeFileSync(join(webDir, BUNDLE), 'plain');
    writeFileSync(join(webDir, `${BUNDLE}.gz`), gzipSync('compressed'));
    const server = await testServer(undefined, { webDir });
    return { server, get: (path: string) => fetch(server.url + path) };
  }

  it('answers every screen’s path with the page', async () => {
    const { get, server } = await served();
    for (const path of ['/', '/app', '/app/', '/app/clients/7?q=a.b']) {
      const response = await get(path);
      expect(response.status).toBe(200);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(await response.text()).toContain('shell');
    }
    expect(server.logLines).toEqual([]);
  });

  it('never answers for a file that is missing or outside it', async () => {
    const { get } = await served();
    for (const path of ['gone.js', '..%2fprivate.txt', '%00.js', '%zz']) {
      const response = await get(`/app/${path}`);
      expect([400, 403, 404]).toContain(response.status);
      expect(await response.json()).toHaveProperty('code');
    }
  });

  it('lets only hashed files be kept, and sends them compressed', async () => {
    const { get } = await served();
    const bundle = await get(`/app/${BUNDLE}`);
    expect(bundle.headers.get('cache-control')).toContain('immutable');
    expect(await bundle.text()).toBe('compressed');
    const worker = await get('/app/sw.js');
    expect(worker.headers.get('cache-control')).toBe('no-cache');
  });

  it('allows only its own scripts and its own server', async () => {
    const { get } = await served();
    const policy = (await get('/app')).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'none'");
    expect(policy).toContain("connect-src 'self';");
    expect(policy).toMatch(/script-src 'self' 'sha256-[^' ]+';/);
  });
});

describe('the API', () => {
  it('is never cached, and compresses long replies', async () => {
    const { olga, server } = await testShop();
    for (const user of [olga, server]) {
      const { headers } = await user.send('GET', '/clients');
      expect(headers.get('cache-control')).toBe('no-store');
    }
    const { headers } = await server.send('GET', '/openapi.json');
    expect(headers.get('content-encoding')).toBe('gzip');
  });

  it('answers what it cannot read in its own error shape', async () => {
    const { olga, server, clients } = await testShop();
    const send = async (
      method: string,
      path: string,
      type: string,
      body?: string,
    ) => {
      const response = await fetch(server.url + path, {
        method,
        body,
        headers: {
          authorization: `Bearer ${olga.accessToken}`,
          'content-type': type,
        },
      });
      return [response.status, await response.text()];
    };
    const json = 'application/json';
    const invalid = [400, expect.stringContaining('"code":"invalid"')];
    expect(await send('POST', '/clients', json, '{"name":')).toEqual(invalid);
    expect(await send('POST', '/clients', 'text/plain', 'Ben')).toEqual(
      invalid,
    );
    expect(await send('POST', '/clients', json, '{"__proto__":{}}')).toEqual(
      invalid,
    );
    expect(await send('GET', '/clients/%zz', json)).toEqual(invalid);
    expect(await olga.send('GET', '/nothing')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
    expect(await send('DELETE', `/clients/${clients.ben.id}`, json)).toEqual([
      204,
      '',
    ]);
  });

  it('logs nothing when a phone hangs up during a compressed reply', async () => {
    const server = await testServer();
    const request =
      'GET /openapi.json HTTP/1.1\r\nHost: x\r\nAccept-Encoding: gzip\r\n\r\n';
    for (let phone = 0; phone < 10; phone += 1) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
      socket.write(request, () => socket.destroy());
      await server.get('/openapi.json');
    }
    expect(server.logLines).toEqual([]);
  });

  it('describes itself from its schemas', async () => {
    const server = await testServer();
    expect(await server.get('/openapi.json')).toHaveProperty(
      [
        'paths',
        '/appointments',
        'post',
        'requestBody',
        'content',
        'application/json',
        'schema',
        'required',
      ],
      ['clientId', 'memberId', 'serviceIds', 'start'],
    );
  });

  it('logs no personal data or token, even in debug or on a failure', async () => {
    const settings = { LOG_LEVEL: 'debug' };
    const { server, olga, clients } = await testShop(undefined, { settings });
    await olga.get('/clients?q=Carter');
    await olga.send('GET', '/Carter');
    await sql`create trigger fail before update on clients
      begin select raise(abort, 'Carter was refused'); end`.execute(
      server.context.store.db,
    );
    const failed = await olga.send('PATCH', `/clients/${clients.ben.id}`, {
      name: 'Carter',
    });
    expect(failed).toMatchObject({ status: 500, body: { code: 'internal' } });

    const log = server.logLines.join();
    expect(log).toContain('PATCH /clients/:id');
    const { accessToken, refreshToken } = olga.tokens;
    for (const secret of [
      'Carter',
      olga.email,
      olga.password,
      accessToken,
      refreshToken,
    ]) {
      expect(log + JSON.stringify(failed.body)).not.toContain(secret);
    }
  });
});
