import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import which from 'which';
import type { Settings } from '../../src/config';
import { Executable } from '../../src/testing/executable';
import { scratchFolder } from './server';

/** For `it.runIf`. CI installs the programs, so there a missing one fails. */
export const installed = (...programs: string[]): boolean =>
  process.env.CI === 'true' ||
  programs.every((program) => which.sync(program, { nothrow: true }));

/** The `barbershop` executable, built once for the file. */
export function useExecutable() {
  let executable: Executable;
  beforeAll(() => void (executable = Executable.build()));
  afterAll(() => executable.remove());
  return {
    path: () => executable.path,
    run: (args: string[], settings: Settings) => executable.run(args, settings),
    async serve(settings: Settings) {
      const server = await executable.serve(settings);
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
  };
}

/** A self-signed certificate for loopback, which only the test trusts. */
export function makeCertificate() {
  const folder = scratchFolder();
  const files = {
    TLS_CERT: join(folder, 'cert.pem'),
    TLS_KEY: join(folder, 'key.pem'),
  };
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=localhost
    -addext subjectAltName=DNS:localhost,IP:127.0.0.1`.split(/\s+/);
  execFileSync(
    'openssl',
    [...request, '-out', files.TLS_CERT, '-keyout', files.TLS_KEY],
    { stdio: 'pipe' },
  );
  return { files, ca: readFileSync(files.TLS_CERT) };
}
