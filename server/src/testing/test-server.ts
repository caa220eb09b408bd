import type { Settings } from '../config';
import type { Context } from '../context';
import type { StoreLocation } from '../db/store';
import { scanReminders } from '../reminders/scan';
import { startServer, type RunningServer } from '../start';
import { UNLIMITED } from './executable';
import { Host } from './host';
import { wallTime } from './test-cuts';

/** A Tuesday, an hour before Test Cuts opens. */
export const TEST_START = '2027-02-09 08:00';

/** Stands still unless `ticking`, and jumps when told to. */
export class TestClock {
  private setAt = Date.now();

  constructor(
    private time: number,
    private readonly ticking: boolean,
  ) {}

  readonly now = (): number =>
    this.time + (this.ticking ? Date.now() - this.setAt : 0);

  /** Epoch milliseconds, or a New York wall time such as `2027-02-09 10:00`. */
  set(time: number | string): void {
    this.time = typeof time === 'string' ? wallTime(time) : time;
    this.setAt = Date.now();
  }

  advance(ms: number): void {
    this.set(this.now() + ms);
  }
}

export interface TestServerOptions {
  /** In memory unless given. */
  location?: StoreLocation;
  settings?: Settings;
  clock?: TestClock;
  webDir?: string;
  /** Run the reminder scan, the purge and backups on their timers. */
  jobs?: boolean;
}

/** The real server on a free loopback port, with its clock and log in hand. */
export class TestServer extends Host {
  private constructor(
    private running: RunningServer,
    private readonly boot: (port: string) => Promise<RunningServer>,
    readonly clock: TestClock,
    readonly logLines: string[],
  ) {
    super(running.url);
  }

  static async start({
    location = { memory: true },
    clock = new TestClock(wallTime(TEST_START), false),
    jobs = false,
    settings,
    webDir,
  }: TestServerOptions = {}): Promise<TestServer> {
    const lines: string[] = [];
    const boot = (port: string) =>
      startServer({
        settings: {
          PORT: port,
          ...UNLIMITED,
          ...settings,
        },
        now: clock.now,
        logTo: { write: (line) => lines.push(line) },
        location,
        webDir,
        jobs,
      });
    return new TestServer(await boot('0'), boot, clock, lines);
  }

  get context(): Context {
    return this.running.context;
  }

  get app(): RunningServer['app'] {
    return this.running.app;
  }

  async scanReminders(): Promise<void> {
    await scanReminders(this.context);
  }

  close(): Promise<void> {
    return this.running.close();
  }

  /** Starts again on the same port, also after `close`. */
  async restart(): Promise<void> {
    await this.close();
    this.running = await this.boot(new URL(this.url).port);
  }
}
