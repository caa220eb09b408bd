/** The server as it ships, in a process of its own. */
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Settings } from '../config';
import { Host } from './host';

const ROOT = join(import.meta.dirname, '../../..');

export const UNLIMITED: Settings = {
  AUTH_ATTEMPTS_PER_MINUTE: '1000000',
  REQUESTS_PER_MINUTE: '1000000000',
};

/** Settings in the caller's own environment must not reach the server. */
const environment = (settings: Settings) => ({
  PATH: process.env.PATH,
  PORT: '0',
  ...settings,
});

export interface Finished {
  code: number;
  stdout: string;
  stderr: string;
}

/** A process that has printed the address it serves. */
export class ServerProcess extends Host {
  private constructor(
    url: string,
    readonly pid: number,
    private readonly kill: (signal: NodeJS.Signals) => void,
    private readonly exit: Promise<unknown[]>,
  ) {
    super(url);
  }

  static async start(
    [program = '', ...args]: string[],
    settings: Settings,
    cwd?: string,
  ): Promise<ServerProcess> {
    const child = spawn(program, args, {
      cwd,
      env: environment({ ...UNLIMITED, ...settings }),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        const address = /running at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      exit.then(() => reject(new Error('The server did not start')), reject);
    });
    const kill = (signal: NodeJS.Signals) => void child.kill(signal);
    return new ServerProcess(url, child.pid as number, kill, exit);
  }

  /** Returns the exit code, or null if the signal killed it. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.kill(signal);
    return (await this.exit)[0] as number | null;
  }
}

export class Executable {
  private constructor(readonly path: string) {}

  /** Bundles today's sources, inside the checkout so that native modules resolve. */
  static build(webDir?: string): Executable {
    const cache = join(ROOT, 'node_modules/.cache');
    mkdirSync(cache, { recursive: true });
    const folder = mkdtempSync(join(cache, 'barbershop-'));
    const path = join(folder, 'barbershop.mjs');
    execFileSync(process.execPath, [join(ROOT, 'scripts/bundle.mjs'), path]);
    if (webDir) cpSync(webDir, join(folder, 'web'), { recursive: true });
    return new Executable(path);
  }

  serve(settings: Settings, nodeFlags: string[] = []): Promise<ServerProcess> {
    const command = [process.execPath, ...nodeFlags, this.path];
    return ServerProcess.start(command, settings);
  }

  run(args: string[], settings: Settings): Promise<Finished> {
    return new Promise((resolve) =>
      execFile(
        process.execPath,
        [this.path, ...args],
        { env: environment(settings) },
        (error, stdout, stderr) =>
          resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
      ),
    );
  }

  remove(): void {
    rmSync(dirname(this.path), { recursive: true });
  }
}
